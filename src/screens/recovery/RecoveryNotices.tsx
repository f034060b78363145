import type { ReactNode } from 'react';
import { ClockNotice } from './components/ClockNotice';
import { RecoveredFilesNotice } from './components/RecoveredFilesNotice';

/** Home's notices about a wrong clock and a past recovery. Usually it renders nothing. */
export function RecoveryNotices(): ReactNode {
  return (
    <>
      <ClockNotice />
      <RecoveredFilesNotice />
    </>
  );
}
