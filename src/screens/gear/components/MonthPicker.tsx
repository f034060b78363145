import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, Text } from '../../../components/content/Text';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { Dialog } from '../../../components/feedback/Dialog';
import { Row } from '../../../components/layout/Layout';
import { addMonths, formatDate, getEndOfMonth } from '../../../domain/time/dates';
import type { CalendarDate } from '../../../types/entities';

const MONTH_COUNT = 12;

interface MonthPickerProps {
  value: CalendarDate | null;
  today: CalendarDate;
  /** Receives the last day of the chosen month. */
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}

export function MonthPicker({ value, today, onConfirm, onCancel }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [year, setYear] = useState(Number((value ?? today).slice(0, 4)));
  const monthEnds = Array.from({ length: MONTH_COUNT }, (_, index) =>
    getEndOfMonth(addMonths(`${year}-01-01`, index)),
  );

  return (
    <Dialog title={t('gear.entryForm.byMonth')} onCancel={onCancel}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('gear.entryForm.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="headline" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('gear.entryForm.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <ChipGroup>
        {monthEnds.map(date => (
          <View key={date} style={width > height ? styles.landscapeMonth : styles.month}>
            <Chip
              label={formatDate(date, 'month')}
              accessibleName={formatDate(date, 'monthYear')}
              isSelected={value !== null && date === getEndOfMonth(value)}
              onPress={() => onConfirm(date)}
            />
          </View>
        ))}
      </ChipGroup>
      <Caption align="center">{t('gear.entryForm.byMonthHint')}</Caption>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  landscapeMonth: { flexGrow: 1, flexBasis: '15%' },
  month: { flexGrow: 1, flexBasis: '30%' },
});
