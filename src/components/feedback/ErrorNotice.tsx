import type { ComponentProps, ReactNode } from 'react';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useVoiceOverAnnouncement } from '../../utils/useVoiceOverAnnouncement';
import { Notice } from './Notice';

interface ErrorNoticeProps extends Pick<ComponentProps<typeof Notice>, 'actions'> {
  /** Nothing is shown while it is null. */
  error: unknown;
}

export function ErrorNotice({ error, actions }: ErrorNoticeProps): ReactNode {
  const message = error === null ? null : getErrorMessage(error);
  useVoiceOverAnnouncement(message?.title);
  return (
    message && (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={message.title}
        body={message.hint}
        actions={actions}
      />
    )
  );
}
