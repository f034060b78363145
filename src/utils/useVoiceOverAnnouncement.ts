import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on iOS, which lacks the live regions that Android uses. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
