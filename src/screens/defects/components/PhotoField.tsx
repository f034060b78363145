import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Layout';
import { MAX_PHOTO_COUNT } from '../../../domain/photos/formPhotos';
import { useColors } from '../../../theme/ThemeProvider';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../../theme/tokens';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { useAddPhotos, type AddPhotosOptions } from '../useAddPhotos';
import { useFormPhotos } from '../useFormPhotos';
import { PhotoErrorNotice } from './PhotoErrorNotice';

/** Four tiles fit the card on a 390 dp screen, and three at 320 dp. */
const TILE_SIZE = 75;

interface SourceTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function SourceTile({ icon, label, onPress }: SourceTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.sourceTile, { borderColor: colors.outline }]}
    >
      <Icon name={icon} size="lg" />
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

export function PhotoField(props: AddPhotosOptions): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { photos, openViewer, undoRemoval } = useFormPhotos(props.form);
  const { addPhotos, isPending, error, skippedCounts } = useAddPhotos(props);
  const { unreadableCount, excessCount } = skippedCounts;
  const skipReasons = [
    unreadableCount > 0 && t('photos.unreadableHint', { count: unreadableCount }),
    excessCount > 0 && t('photos.limitHint', { maxCount: MAX_PHOTO_COUNT }),
  ].filter(Boolean);

  return (
    <Field
      label={t('photos.title')}
      counter={t('photos.position', { number: photos.length, total: MAX_PHOTO_COUNT })}
    >
      <LayoutAnimationConfig skipEntering>
        <Row isWrapping>
          {photos.map((photo, index) => (
            <Animated.View key={photo.id} entering={ZoomIn.duration(MOTION_DURATION_MS)}>
              <Touchable
                aria-label={t('photos.open', { number: index + 1 })}
                disabled={isPending}
                onPress={() => openViewer(photo.id)}
                style={styles.photoTile}
              >
                <PhotoThumbnail photo={photo} />
              </Touchable>
            </Animated.View>
          ))}
          {isPending && (
            <View style={[styles.sourceTile, { borderColor: colors.outline }]}>
              <ActivityIndicator aria-hidden />
              <Text variant="captionStrong">{t('photos.adding')}</Text>
            </View>
          )}
          {!isPending && photos.length < MAX_PHOTO_COUNT && (
            <>
              <SourceTile
                icon="camera-outline"
                label={t('photos.camera')}
                onPress={() => addPhotos('camera')}
              />
              <SourceTile
                icon="image-multiple-outline"
                label={t('photos.library')}
                onPress={() => addPhotos('library')}
              />
            </>
          )}
        </Row>
      </LayoutAnimationConfig>
      <PhotoErrorNotice error={error} onChooseLibrary={() => addPhotos('library')} />
      {skipReasons.length > 0 && (
        <Notice
          tone="warning"
          icon="image-off-outline"
          title={t('photos.notAdded', { count: unreadableCount + excessCount })}
          body={skipReasons.join(' ')}
        />
      )}
      {undoRemoval && (
        <Notice
          icon="trash-can-outline"
          title={t('photos.removed')}
          actions={[{ label: t('common.undo'), onPress: undoRemoval }]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photoTile: { width: TILE_SIZE },
  sourceTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.field,
  },
});
