import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { FieldError } from '../../../components/forms/Field';
import { Stepper } from '../../../components/forms/Stepper';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Column, Row } from '../../../components/layout/Layout';
import { MAX_QUANTITY, quantitySchema } from '../../../domain/gear/gearForms';
import type { GearCell } from '../../../domain/gear/gearMatrix';
import { formatDate } from '../../../domain/time/dates';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { GEAR_APPEARANCE } from '../gearAppearance';
import type { GearCounter } from '../useGearCounter';

interface CountRowProps {
  cell: GearCell;
  counter: GearCounter;
  isCounted: boolean;
  onFocus(): void;
}

export function CountRow({
  cell: { entry, status },
  counter,
  isCounted,
  onFocus,
}: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, gearItemId, craftId, name, unit, expiresAt } = entry;
  const text = useStore(counter.textStore, texts => texts[id]) ?? String(entry.quantity);
  const isInvalid = !quantitySchema.safeParse(text).success;
  const expiryText = expiresAt ? formatDate(expiresAt) : t('gear.statuses.NO_DATE');
  const expiryAppearance = GEAR_APPEARANCE[status.level === 'SHORT' ? 'OK' : status.level];

  function changeFocus(isFocused: boolean): void {
    if (isFocused) {
      onFocus();
    } else {
      counter.saveTypedCounts();
    }
  }

  function saveQuantity(quantity: number): void {
    void counter.saveCounts([{ id, quantity }]);
  }

  function openEntryForm(): void {
    // The form can also change the quantity.
    counter.saveTypedCounts();
    counter.resetText(id);
    navigation.navigate('GearEntryForm', { gearItemId, craftId });
  }

  return (
    <Column gap="xs" style={styles.row}>
      <EqualColumns minColumnWidth={250} align="center">
        <Row>
          {isCounted ? (
            <Icon name="check-circle" tone="success" />
          ) : (
            <Icon name="circle-outline" color="outline" />
          )}
          <Column isFlexible>
            <Text variant="label">{name}</Text>
            <Caption>
              {joinDetails([
                t('gear.required', { quantity: status.requiredQty }),
                unit,
                status.shortQty > 0 && t('gear.statuses.SHORT', { count: status.shortQty }),
              ])}
            </Caption>
          </Column>
          <Touchable
            aria-label={t('gear.count.setExpiry', { name })}
            aria-valuetext={expiryText}
            onPress={openEntryForm}
            style={styles.expiry}
          >
            {expiresAt || entry.hasExpiry ? (
              <Badge icon="calendar-outline" {...expiryAppearance} label={expiryText} />
            ) : (
              <Icon name="calendar-plus-outline" size="sm" color="secondaryText" />
            )}
          </Touchable>
        </Row>
        <Row>
          {/* The key stops a recycled row from keeping the focus of another item's field. */}
          <Stepper
            key={id}
            label={name}
            value={text}
            hasError={isInvalid}
            onFocusChange={changeFocus}
            onChange={value => counter.changeText(id, value)}
            onStep={saveQuantity}
          />
          <Button
            variant="outlined"
            label={t('gear.full')}
            accessibleName={t('gear.count.fullItem', { name })}
            onPress={() => saveQuantity(status.requiredQty)}
          />
        </Row>
      </EqualColumns>
      {isInvalid && <FieldError error={t('validation.integer', { min: 0, max: MAX_QUANTITY })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  expiry: { alignItems: 'flex-end' },
});
