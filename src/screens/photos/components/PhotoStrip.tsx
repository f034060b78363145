import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import type { FormPhoto } from '../../../domain/photos';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';

const BORDER_WIDTH = 2;

interface PhotoStripProps {
  photos: FormPhoto[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PhotoStrip({ photos, selectedIndex, onSelect }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView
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
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  tile: {
    width: SIZE.touchTarget + 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.field + BORDER_WIDTH,
  },
});
