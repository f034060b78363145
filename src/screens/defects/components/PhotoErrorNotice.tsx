import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { hasErrorCode } from '../../../domain/errors';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

interface PhotoErrorNoticeProps {
  error: unknown;
  onChooseLibrary(): void;
}

/** Says why no photo was added. After a camera error it offers the other ways to add one. */
export function PhotoErrorNotice({ error, onChooseLibrary }: PhotoErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { runTask } = useAction();
  const libraryAction = { label: t('photos.useLibrary'), onPress: onChooseLibrary };
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => runTask(() => photoPicker.openCameraSettings()),
  };

  if (hasErrorCode(error, 'CAMERA_DENIED')) {
    return <ErrorNotice error={error} actions={[libraryAction, settingsAction]} />;
  }
  if (hasErrorCode(error, 'CAMERA_UNAVAILABLE')) {
    return <ErrorNotice error={error} actions={[libraryAction]} />;
  }
  return <ErrorNotice error={error} />;
}
