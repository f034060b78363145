import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineEmptyState } from '../../../components/EmptyState';
import { MarkedImage } from '../../../components/MarkedImage';
import type { PhotoImage } from '../../../domain/formPhotos';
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
