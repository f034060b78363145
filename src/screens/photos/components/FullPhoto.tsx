import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkedImage } from '../../../components/content/MarkedImage';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import type { PhotoImage } from '../../../domain/photos/formPhotos';
import { usePhotoUri } from '../../../hooks/usePhotoUris';

/** The stored photo with its mark-up, uncropped. */
export function FullPhoto({ photo }: { photo: PhotoImage }): ReactNode {
  const { t } = useTranslation();
  const fallback = (
    <InlineEmptyState
      icon="image-off-outline"
      title={t('photos.missing')}
      body={t('photos.missingHint')}
    />
  );
  return (
    <MarkedImage
      photo={photo}
      uri={usePhotoUri(photo.fileName)}
      resizeMode="contain"
      fallback={fallback}
    />
  );
}
