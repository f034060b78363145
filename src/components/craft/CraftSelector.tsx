import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listOccupiedSides } from '../../domain/craft/craftForm';
import { getCraftLabels } from '../../i18n/format';
import { SPACING } from '../../theme/tokens';
import type { Craft, CraftSide } from '../../types/entities';
import { listIds, toggleItem } from '../../utils/collections';
import { Caption, Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Chip, ChipGroup } from '../controls/Chip';
import { FieldFrame } from '../forms/Field';
import { Column, Row } from '../layout/Layout';

interface CraftSelectorProps {
  title: string;
  hint?: string;
  craftList: readonly Craft[];
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
  error?: string;
}

/** The title, with controls that select all craft or those of a side. */
export function CraftShortcuts({
  title,
  hint,
  craftList,
  selectedIds,
  onChange,
}: CraftSelectorProps): ReactNode {
  const { t } = useTranslation();
  const sides = listOccupiedSides(craftList);
  const hasSideShortcuts = sides.length > 1 && sides.length < craftList.length;
  const isAllSelected = craftList.every(craft => selectedIds.includes(craft.id));

  /** Adds the side to the selection. From a full selection, it keeps that side alone. */
  function selectSide(side: CraftSide): void {
    const sideIds = listIds(craftList.filter(craft => craft.side === side));
    onChange(isAllSelected ? sideIds : union(selectedIds, sideIds));
  }

  return (
    <>
      <Row justify="space-between" style={styles.buttonRow}>
        <Column isFlexible style={hint !== undefined && styles.titleWithHint}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {hint !== undefined && <Caption>{hint}</Caption>}
        </Column>
        <Button
          variant="text"
          label={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => onChange(isAllSelected ? [] : listIds(craftList))}
        />
      </Row>
      {hasSideShortcuts && (
        <ChipGroup>
          {sides.map(side => (
            <Chip
              key={side}
              role="button"
              icon="check-all"
              label={t(`craft.sideShortcuts.${side}`)}
              onPress={() => selectSide(side)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function CraftSelector(props: CraftSelectorProps): ReactNode {
  const { craftList, selectedIds, onChange, error } = props;
  return (
    <FieldFrame error={error}>
      <Column gap="md">
        <CraftShortcuts {...props} />
        <ChipGroup>
          {Array.from(getCraftLabels(craftList), ([craftId, label]) => (
            <Chip
              key={craftId}
              role="checkbox"
              label={label}
              isSelected={selectedIds.includes(craftId)}
              onPress={() => onChange(toggleItem(selectedIds, craftId))}
            />
          ))}
        </ChipGroup>
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty part of the text button's touch target.
  buttonRow: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  titleWithHint: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
