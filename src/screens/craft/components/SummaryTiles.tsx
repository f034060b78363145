import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { TouchableCard } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Row } from '../../../components/layout/Layout';
import { getVesselTotals, type VesselOverview } from '../../../domain/craft/craftOverview';
import { SPACING } from '../../../theme/tokens';

interface TileProps {
  count: number;
  label: string;
  icon: IconName;
  onPress(): void;
}

function Tile({ count, label, icon, onPress }: TileProps): ReactNode {
  return (
    <TouchableCard aria-label={`${label}: ${count}`} onPress={onPress} style={styles.tile}>
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="headline">{count}</Text>
        <Icon name={icon} color="accent" />
      </Row>
      <Caption style={styles.label}>{label}</Caption>
    </TouchableCard>
  );
}

/** The tiles cover the whole vessel, whatever the side filter shows. */
export function SummaryTiles({
  vessel: { key: vesselKey, overviews },
}: {
  vessel: VesselOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = getVesselTotals(overviews);
  return (
    <EqualColumns minColumnWidth={88}>
      <Tile
        count={totals.dueInspectionCount}
        label={t('home.inspectionsDue')}
        icon="calendar-clock-outline"
        onPress={() => navigation.navigate('InspectionsDue', { vesselKey })}
      />
      <Tile
        count={totals.activeDefectCount}
        label={t('home.activeDefects')}
        icon="wrench-outline"
        onPress={() => navigation.navigate('AllDefects', { vesselKey })}
      />
      <Tile
        count={totals.gearAttentionCount}
        label={t('home.gearToCheck')}
        icon="lifebuoy"
        onPress={() => navigation.navigate('GearMatrix', { vesselKey })}
      />
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, padding: SPACING.md },
  // Lets the longest label stay on one line at 390 dp.
  label: { marginRight: -SPACING.sm },
});
