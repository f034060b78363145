import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { MarkedImage } from '../../../components/content/MarkedImage';
import type { PhotoImage } from '../../../domain/photos/formPhotos';
import { useThumbnailUri } from '../../../hooks/usePhotoUris';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';

/** A square as wide as its parent. `children` are drawn over the photo. */
export function PhotoThumbnail({
  photo,
  children,
}: PropsWithChildren<{ photo: PhotoImage }>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const uri = useThumbnailUri(photo.fileName);
  const fallback = (
    <View role="img" aria-label={t('photos.missing')}>
      <Icon name="image-off-outline" color="secondaryText" />
    </View>
  );
  return (
    <View style={[styles.square, { backgroundColor: colors.inset }]}>
      {uri !== undefined && (
        <MarkedImage photo={photo} uri={uri} resizeMode="cover" fallback={fallback} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
});
