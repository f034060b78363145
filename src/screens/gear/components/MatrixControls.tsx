import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { CraftChoiceDialog } from '../../../components/craft/CraftChoiceDialog';
import { Row } from '../../../components/layout/Layout';
import type { VesselGearMatrix } from '../../../domain/gear/gearViews';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { GEAR_APPEARANCE } from '../gearAppearance';

interface MatrixControlsProps {
  vesselKey: string;
  /** The craft whose detail screen shows the matrix. */
  craftId?: string;
  matrix: VesselGearMatrix;
  isFiltered: boolean;
  onFilterChange(isFiltered: boolean): void;
}

function CountBadges({ counts, expiryWarnDays }: VesselGearMatrix): ReactNode {
  const { t } = useTranslation();
  const { expiredCount, dueCount, shortCount, dateMissingCount } = counts;
  const days = t('common.dayCount', { count: expiryWarnDays });
  return (
    <Row isWrapping style={styles.badges}>
      {counts.attentionCount === 0 && <Badge tone="success" label={t('gear.counts.allInOrder')} />}
      {expiredCount > 0 && (
        <Badge
          {...GEAR_APPEARANCE.EXPIRED}
          label={t('gear.counts.expired', { count: expiredCount })}
        />
      )}
      {dueCount > 0 && (
        <Badge {...GEAR_APPEARANCE.DUE} label={t('gear.counts.due', { count: dueCount, days })} />
      )}
      {shortCount > 0 && (
        <Badge {...GEAR_APPEARANCE.SHORT} label={t('gear.counts.short', { count: shortCount })} />
      )}
      {dateMissingCount > 0 && (
        <Badge
          {...GEAR_APPEARANCE.NO_DATE}
          label={t('gear.counts.dateMissing', { count: dateMissingCount })}
        />
      )}
    </Row>
  );
}

export function MatrixControls({
  vesselKey,
  craftId,
  matrix,
  isFiltered,
  onFilterChange,
}: MatrixControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingCraft, setIsChoosingCraft] = useState(false);

  function openGearCount(countedCraftId: string): void {
    setIsChoosingCraft(false);
    navigation.navigate('GearCount', { craftId: countedCraftId });
  }

  return (
    <Row gap="md" isWrapping style={styles.controls}>
      <ChipGroup>
        <Chip
          label={t('gear.allItems')}
          isSelected={!isFiltered}
          onPress={() => onFilterChange(false)}
        />
        <Chip
          label={joinDetails([t('gear.needsAttention'), String(matrix.counts.attentionCount)])}
          isSelected={isFiltered}
          onPress={() => onFilterChange(true)}
        />
      </ChipGroup>

      <CountBadges {...matrix} />
      <Row isWrapping style={styles.actions}>
        <Button
          variant="text"
          icon="clipboard-check-outline"
          label={t('gear.count.action')}
          onPress={() => (craftId ? openGearCount(craftId) : setIsChoosingCraft(true))}
        />
        <Button
          variant="text"
          icon="cart-outline"
          label={t('gear.order.title')}
          onPress={() => navigation.navigate('OrderList', { vesselKey })}
        />
      </Row>
      {isChoosingCraft && (
        <CraftChoiceDialog
          title={t('gear.count.action')}
          craftList={matrix.craftList}
          onChoose={openGearCount}
          onCancel={() => setIsChoosingCraft(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  badges: { maxWidth: '100%' },
  actions: { maxWidth: '100%', marginVertical: -SPACING.md, rowGap: 0, columnGap: SPACING.xl },
});
