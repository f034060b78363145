import { Fragment, useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { Caption, Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Layout';
import { BLANK_LOT, getFormStatus, removeExpiredLots } from '../../../domain/gear/entryForm';
import type { GearStatus } from '../../../domain/gear/gearStatus';
import type { GearEntryFormData } from '../../../domain/gear/gearViews';
import { sumLotQuantities } from '../../../domain/gear/lots';
import { countDaysBetween } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { joinDetails } from '../../../i18n/format';
import { describeExpiry, formatUnit } from '../../../i18n/gearText';
import { SPACING } from '../../../theme/tokens';
import type { CalendarDate } from '../../../types/entities';
import { GEAR_APPEARANCE } from '../gearAppearance';
import { LotRow, type GearEntryForm } from './LotRow';
import { MonthPicker } from './MonthPicker';

function StockSummary({ status, unit }: { status: GearStatus; unit: string }): ReactNode {
  const { t } = useTranslation();
  const { isCounted, lots, inDateQty, shortQty, level } = status;
  const quantity = sumLotQuantities(lots);
  const badgeLabel =
    describeExpiry(status) ?? (shortQty > 0 && t('gear.statuses.SHORT', { count: shortQty }));
  return (
    <Row justify="space-between" isWrapping>
      {isCounted ? (
        <Text color="secondaryText">
          <Text variant="headline">{quantity}</Text>{' '}
          {joinDetails([
            t('gear.entryForm.onBoard', { unit: formatUnit(quantity, unit) }).trim(),
            lots.length > 1 && t('gear.entryForm.inDate', { quantity: inDateQty }),
          ])}
        </Text>
      ) : (
        <Text variant="title" color="secondaryText" style={styles.notCounted}>
          {t('gear.statuses.NOT_COUNTED')}
        </Text>
      )}
      {badgeLabel && <Badge {...GEAR_APPEARANCE[level]} label={badgeLabel} />}
    </Row>
  );
}

/** The stock on board, in one row for each expiry date. The month picker sets the last row. */
export function StockCard({
  form,
  data,
}: {
  form: GearEntryForm;
  data: GearEntryFormData;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { fields, append, replace } = useFieldArray({ control: form.control, name: 'lots' });
  const [lots, requiredQty] = useWatch({ control: form.control, name: ['lots', 'requiredQty'] });
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const status = getFormStatus({ lots, requiredQty }, data, today);
  const lastIndex = lots.length - 1;
  const lastDate = lots[lastIndex].expiresAt;
  const canFill = lots.length === 1 && (!status.isCounted || status.shortQty > 0);
  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function changeLastDate(date: CalendarDate): void {
    setIsMonthPickerOpen(false);
    form.setValue(`lots.${lastIndex}.expiresAt`, date, setOptions);
  }

  function renderExpiredLine(expiresAt: CalendarDate | null | undefined): ReactNode {
    if (!expiresAt || expiresAt >= today) {
      return null;
    }
    return (
      <Row justify="space-between" isWrapping style={styles.buttonRow}>
        <Caption tone="danger">
          {t('gear.entryForm.expiredDays', { count: countDaysBetween(expiresAt, today) })}
        </Caption>
        <Button
          variant="text"
          label={t('gear.entryForm.removeExpired')}
          onPress={() => replace(removeExpiredLots(lots, today))}
        />
      </Row>
    );
  }

  return (
    <Card>
      <StockSummary status={status} unit={data.item.unit} />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <LotRow form={form} index={index} isClearable={lots.length === 1} />
          {renderExpiredLine(lots.at(index)?.expiresAt)}
        </Fragment>
      ))}
      <Row gap="lg" isWrapping style={styles.buttonRow}>
        {canFill && (
          <Button
            variant="text"
            icon="check"
            label={t('gear.full')}
            onPress={() => form.setValue('lots.0.quantity', requiredQty, setOptions)}
          />
        )}
        {lastDate !== null && (
          <Button
            variant="text"
            icon="plus"
            label={t('gear.entryForm.addDate')}
            onPress={() => append(BLANK_LOT, { shouldFocus: false })}
          />
        )}
        <Button
          variant="text"
          icon="calendar-month-outline"
          label={t('gear.entryForm.byMonth')}
          onPress={() => setIsMonthPickerOpen(true)}
        />
      </Row>
      {isMonthPickerOpen && (
        <MonthPicker
          value={lastDate}
          today={today}
          onConfirm={changeLastDate}
          onCancel={() => setIsMonthPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty part of the text buttons' touch targets.
  buttonRow: { rowGap: 0, marginVertical: -SPACING.sm },
  // Matches the height of the quantity, so that the first count does not move the stepper.
  notCounted: { paddingVertical: 2 },
});
