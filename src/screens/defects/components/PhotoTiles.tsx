import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Layout';
import { MAX_PHOTO_COUNT, type FormPhoto } from '../../../domain/photos/formPhotos';
import { useColors } from '../../../theme/ThemeProvider';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../../theme/tokens';
import { useAddPhotos, type AddPhotosOptions } from '../useAddPhotos';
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

interface PhotoTilesProps extends AddPhotosOptions {
  photos: readonly FormPhoto[];
  renderPhoto(photo: FormPhoto, index: number): ReactNode;
}

/** A form's photos, the tiles that add more, and the reasons why a photo was not added. */
export function PhotoTiles({ photos, renderPhoto, ...options }: PhotoTilesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { addPhotos, isPending, error, skippedCounts } = useAddPhotos(options);
  const { unreadableCount, excessCount } = skippedCounts;
  const skipReasons = [
    unreadableCount > 0 && t('photos.unreadableHint', { count: unreadableCount }),
    excessCount > 0 && t('photos.limitHint', { maxCount: MAX_PHOTO_COUNT }),
  ].filter(Boolean);

  return (
    <>
      <LayoutAnimationConfig skipEntering>
        <Row isWrapping>
          {photos.map((photo, index) => (
            <Animated.View
              key={photo.id}
              entering={ZoomIn.duration(MOTION_DURATION_MS)}
              style={styles.photoTile}
            >
              {renderPhoto(photo, index)}
            </Animated.View>
          ))}
          {isPending && (
            <View style={[styles.sourceTile, { borderColor: colors.outline }]}>
              <ActivityIndicator aria-hidden />
              <Text variant="captionStrong">{t('photos.adding')}</Text>
            </View>
          )}
          {!isPending && options.remainingCount > 0 && (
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
    </>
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
