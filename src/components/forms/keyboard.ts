import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** A short viewport, such as a device in landscape, fits little more than one field. */
const MIN_HEIGHT_FOR_BARS_WITH_KEYBOARD = 500;

/** True while a keyboard that opened on this screen is visible. */
export function useIsTyping(): boolean {
  const navigation = useNavigation();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(navigation.isFocused())),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [navigation]);

  return isTyping;
}

/** True while fixed bars must give their space to the focused field. */
export function useShouldHideBars(): boolean {
  const { height } = useWindowDimensions();
  return useIsTyping() && height < MIN_HEIGHT_FOR_BARS_WITH_KEYBOARD;
}
