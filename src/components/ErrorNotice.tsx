import type { ComponentProps, ReactNode } from 'react';
import { getErrorMessage } from '../i18n/errorMessages';
import { Notice } from './Notice';

interface ErrorNoticeProps extends Pick<ComponentProps<typeof Notice>, 'actions'> {
  /** Nothing is shown while it is null. */
  error: unknown;
}

export function ErrorNotice({ error, actions }: ErrorNoticeProps): ReactNode {
  if (error === null) {
    return null;
  }
  const { title, hint } = getErrorMessage(error);
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={title} body={hint} actions={actions} />
  );
}
