import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { CheckboxRow } from '../../../components/controls/ToggleRows';
import { Dialog } from '../../../components/feedback/Dialog';
import { DividedRows } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import type { GearCell } from '../../../domain/gear/gearMatrix';
import { formatDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { describeQuantity, formatQuantity } from '../../../i18n/gearText';
import type { StockLot } from '../../../types/entities';
import { toggleItem } from '../../../utils/collections';
import type { LotQuestion } from '../useGearCounter';

export function LotDialog({
  question: { cell, quantity },
  onAnswer,
}: {
  question: LotQuestion;
  onAnswer(lot?: StockLot): void;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { name, unit, quantity: previousQty } = cell.entry;

  function describeDate({ expiresAt }: StockLot): string {
    if (expiresAt === null) {
      return t('gear.statuses.NO_DATE');
    }
    const date = formatDate(expiresAt);
    return t(expiresAt < today ? 'gear.count.expiredLot' : 'gear.count.lot', { date });
  }

  return (
    <Dialog
      title={t('gear.count.lotQuestion', { count: previousQty - quantity })}
      onCancel={() => onAnswer()}
    >
      <Text color="secondaryText">{t('gear.count.lotBody', { name, previousQty, quantity })}</Text>
      <DividedRows>
        {cell.status.lots.map(lot => (
          <LinkRow
            key={lot.expiresAt ?? ''}
            icon="calendar-outline"
            title={describeDate(lot)}
            subtitle={formatQuantity(lot.quantity, unit)}
            onPress={() => onAnswer(lot)}
          />
        ))}
      </DividedRows>
    </Dialog>
  );
}

interface MarkRestDialogProps {
  /** The cells that have not been counted today. */
  cells: readonly GearCell[];
  /** Receives the ids of the short entries that the user selected. */
  onConfirm(filledIds: string[]): void;
  onCancel(): void;
}

export function MarkRestDialog({ cells, onConfirm, onCancel }: MarkRestDialogProps): ReactNode {
  const { t } = useTranslation();
  const [filledIds, setFilledIds] = useState<string[]>([]);
  const shortCells = cells.filter(({ status }) => status.shortQty > 0);
  const count = cells.length - shortCells.length + filledIds.length;
  return (
    <Dialog
      title={t('gear.count.markRestQuestion', { count })}
      onCancel={onCancel}
      action={
        <Button
          label={t(count > 0 ? 'gear.count.markRestConfirm' : 'gear.count.keepShort')}
          onPress={() => onConfirm(filledIds)}
        />
      }
    >
      <Text color="secondaryText">
        {t('gear.count.markRestBody', { count: shortCells.length })}
      </Text>
      {shortCells.length > 0 && (
        <DividedRows>
          {shortCells.map(({ entry, status }) => (
            <CheckboxRow
              key={entry.id}
              title={entry.name}
              subtitle={describeQuantity(status)}
              value={filledIds.includes(entry.id)}
              onChange={() => setFilledIds(toggleItem(filledIds, entry.id))}
            />
          ))}
        </DividedRows>
      )}
    </Dialog>
  );
}
