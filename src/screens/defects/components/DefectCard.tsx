import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { TouchableCard } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import { getCompletedDate } from '../../../domain/defects/defectAge';
import type { DefectListItem } from '../../../domain/defects/defectViews';
import { formatDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { describeDefectAge } from '../../../i18n/defectText';
import { PHOTO_OVERLAY_COLOR } from '../../../theme/colors';
import { useColors, ViewerTheme } from '../../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { DueBadge } from './DueBadge';
import { LatestUpdate } from './UpdateText';

function PhotoCount({ photoCount }: { photoCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ViewerTheme>
      <Row
        gap="xs"
        role="img"
        aria-label={t('common.photoCount', { count: photoCount })}
        style={styles.photoCount}
      >
        <Icon name="camera" size="xs" />
        <Text variant="captionStrong">{photoCount}</Text>
      </Row>
    </ViewerTheme>
  );
}

interface DefectCardProps {
  defect: DefectListItem;
  /** Given where a list holds the defects of several craft. */
  craftLabel?: string;
}

export const DefectCard = memo(function DefectCard({
  defect,
  craftLabel,
}: DefectCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const localDay = useLocalDay();
  const { firstPhoto } = defect;
  const completedDate = getCompletedDate(defect, localDay.timeZone);
  const stripeColor = completedDate ? colors.status.success.text : colors.accent;

  return (
    <TouchableCard
      onPress={() =>
        navigation.navigate('DefectForm', { craftId: defect.craftId, defectId: defect.id })
      }
      style={styles.card}
    >
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Row gap="md">
        <Column isFlexible style={styles.details}>
          {craftLabel ? (
            <Text variant="captionStrong" color="secondaryText">
              {craftLabel}
            </Text>
          ) : null}
          <Text variant="action">{defect.title}</Text>
          <Row isWrapping style={styles.badges}>
            {defect.isCritical && (
              <Badge tone="danger" icon="alert" label={t('defects.critical')} />
            )}
            <DueBadge defect={defect} />
            {defect.departmentName !== null && <Badge label={defect.departmentName} />}
            <Caption>{defect.workOrderNo || t('defects.noWorkOrder')}</Caption>
          </Row>
          <Caption>
            {formatDate(defect.reportedAt)} ·{' '}
            <Caption variant="captionStrong">{describeDefectAge(defect, localDay)}</Caption>
          </Caption>
          {completedDate ? (
            <Row>
              <Badge
                tone="success"
                label={t('defects.completedOn', { date: formatDate(completedDate) })}
              />
            </Row>
          ) : null}
        </Column>
        {firstPhoto && (
          <View style={styles.photo}>
            <PhotoThumbnail photo={firstPhoto}>
              <PhotoCount photoCount={firstPhoto.photoCount} />
            </PhotoThumbnail>
          </View>
        )}
      </Row>
      {defect.latestUpdate && <LatestUpdate update={defect.latestUpdate} />}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    gap: SPACING.sm,
    overflow: 'hidden',
    justifyContent: 'center',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  details: { gap: SPACING.xs + 1 },
  badges: { rowGap: SPACING.xs },
  photo: { width: SIZE.photoTile },
  photoCount: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm - 2,
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_OVERLAY_COLOR,
  },
});
