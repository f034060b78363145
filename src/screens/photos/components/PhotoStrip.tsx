import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import type { FormPhoto } from '../../../domain/photos/formPhotos';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ReportMark } from './ReportMark';

const BORDER_WIDTH = 2;
const TILE_WIDTH = SIZE.touchTarget + 2 * BORDER_WIDTH;
const LEADING_TILE_COUNT = 2;

interface PhotoStripProps {
  photos: FormPhoto[];
  reportPhotos: FormPhoto[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PhotoStrip({
  photos,
  reportPhotos,
  selectedIndex,
  onSelect,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const firstIndex = Math.max(0, selectedIndex - LEADING_TILE_COUNT);
    scrollViewRef.current?.scrollTo({ x: firstIndex * (TILE_WIDTH + SPACING.xs) });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="tab"
          aria-selected={index === selectedIndex}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() => onSelect(index)}
          style={[
            styles.tile,
            { borderColor: index === selectedIndex ? colors.text : colors.page },
          ]}
        >
          <PhotoThumbnail photo={photo}>
            {reportPhotos.includes(photo) && <ReportMark />}
          </PhotoThumbnail>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  tile: {
    width: TILE_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.field + BORDER_WIDTH,
  },
});
