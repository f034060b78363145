import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { PHOTO_OVERLAY_COLOR } from '../../../theme/colors';
import { ViewerTheme } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';

/** Marks a thumbnail whose photo a report prints. */
export function ReportMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <ViewerTheme>
      <View role="img" aria-label={t('photos.printed')} style={styles.mark}>
        <Icon name="check-circle" size="sm" />
      </View>
    </ViewerTheme>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_OVERLAY_COLOR,
  },
});
