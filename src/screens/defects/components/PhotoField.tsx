import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/forms/Field';
import { MAX_PHOTO_COUNT, MAX_REPORT_PHOTO_COUNT } from '../../../domain/photos/formPhotos';
import type { DefectForm, DraftFormScreen } from '../../../hooks/useDefectDraft';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { ReportMark } from '../../photos/components/ReportMark';
import { useWatchedPhotos } from '../../photos/usePhotoEditor';
import type { FormPhotoActions } from '../useFormPhotos';
import { PhotoTiles } from './PhotoTiles';

interface PhotoFieldProps {
  form: DefectForm;
  formScreen: DraftFormScreen;
  photoActions: FormPhotoActions;
}

export function PhotoField({ form, formScreen, photoActions }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photos, reportPhotos } = useWatchedPhotos(form.control);
  const isEveryPhotoPrinted = reportPhotos.length === photos.length;

  return (
    <Field
      label={t('photos.title')}
      counter={t('photos.position', { number: photos.length, total: MAX_PHOTO_COUNT })}
    >
      <PhotoTiles
        formScreen={formScreen}
        photos={photos}
        remainingCount={MAX_PHOTO_COUNT - photos.length}
        onAdd={photoActions.appendPhoto}
        renderPhoto={(photo, index) => (
          <Touchable
            aria-label={t('photos.open', { number: index + 1 })}
            accessibilityHint={reportPhotos.includes(photo) ? t('photos.printed') : undefined}
            disabled={formScreen.isPending}
            onPress={() => photoActions.openViewer(photo.id)}
          >
            <PhotoThumbnail photo={photo}>
              {!isEveryPhotoPrinted && reportPhotos.includes(photo) && <ReportMark />}
            </PhotoThumbnail>
          </Touchable>
        )}
      />
      {!isEveryPhotoPrinted && (
        <Caption>{t('photos.reportLimit', { maxCount: MAX_REPORT_PHOTO_COUNT })}</Caption>
      )}
      {photoActions.canUndoRemoval(photos.length) && (
        <Notice
          icon="trash-can-outline"
          title={t('photos.removed', { count: photoActions.removedCount })}
          actions={[{ label: t('common.undo'), onPress: photoActions.undoRemoval }]}
        />
      )}
    </Field>
  );
}
