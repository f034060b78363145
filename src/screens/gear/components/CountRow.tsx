import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { FieldError } from '../../../components/forms/Field';
import { Stepper } from '../../../components/forms/Stepper';
import { Column, Row } from '../../../components/layout/Layout';
import { quantitySchema } from '../../../domain/gear/gearForms';
import type { GearCell } from '../../../domain/gear/gearMatrix';
import type { GearStatus } from '../../../domain/gear/gearStatus';
import { MAX_QUANTITY } from '../../../domain/gear/lots';
import { describeDates, describeGearStatus } from '../../../i18n/gearText';
import { SIZE, SPACING } from '../../../theme/tokens';
import { GEAR_APPEARANCE } from '../gearAppearance';
import type { GearCounter } from '../useGearCounter';

/** Below this width for the name, the stepper moves to a line of its own. */
const MIN_NAME_WIDTH = 96;

interface CountRowProps {
  cell: GearCell;
  counter: GearCounter;
  isCountedToday: boolean;
  onFocus(): void;
}

/** The required quantity, then what needs attention or else the expiry date. */
function CountCaption({ status }: { status: GearStatus }): ReactNode {
  const { t } = useTranslation();
  const { level, requiredQty } = status;
  const dates = describeDates(status);
  return (
    <Caption>
      {t('gear.required', { quantity: requiredQty })}
      {level === 'OK' && dates && ` · ${dates}`}
      {level === 'NOT_COUNTED' && ` · ${t('gear.count.notCounted')}`}
      {level !== 'OK' && level !== 'NOT_COUNTED' && (
        <>
          {' · '}
          <Caption variant="captionStrong" tone={GEAR_APPEARANCE[level].tone}>
            {describeGearStatus(status)}
          </Caption>
        </>
      )}
    </Caption>
  );
}

export function CountRow({ cell, counter, isCountedToday, onFocus }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { entry, status } = cell;
  const { id, gearItemId, craftId, name } = entry;
  const storedText = status.isCounted ? String(entry.quantity) : '';
  const typedText = useStore(counter.textStore, texts => texts[id]);
  const text = typedText ?? storedText;
  const shownQuantity = quantitySchema.safeParse(text).data;
  const isInvalid = text !== '' && shownQuantity === undefined;
  const isConfirmed = isCountedToday || (typedText !== undefined && shownQuantity !== undefined);
  // A dash is no number to confirm, so the circle then stands for the required quantity.
  const confirmedQuantity = shownQuantity ?? status.requiredQty;

  function openEntryForm(): void {
    // The form can also change the quantity.
    counter.resetText(id);
    navigation.navigate('GearEntryForm', { gearItemId, craftId });
  }

  return (
    <Column gap="xs" style={styles.container}>
      <Row isWrapping justify="flex-end" style={styles.row}>
        <Row style={[styles.item, { flexBasis: SIZE.touchTarget + MIN_NAME_WIDTH * fontScale }]}>
          <Touchable
            role="checkbox"
            aria-checked={isConfirmed}
            aria-label={t('gear.count.confirm', { name, quantity: confirmedQuantity })}
            disabled={isInvalid}
            onPress={() => counter.submitCount(cell, confirmedQuantity)}
            style={styles.circle}
          >
            {isConfirmed ? (
              <Icon name="check-circle" size="lg" tone="success" />
            ) : (
              <Icon name="circle-outline" size="lg" color="outline" />
            )}
          </Touchable>
          <Touchable
            accessibilityHint={t('gear.count.openHint')}
            onPress={() => counter.submitAllTexts(openEntryForm)}
            style={styles.name}
          >
            <Text variant="label">{name}</Text>
            <CountCaption status={status} />
          </Touchable>
        </Row>
        {/* The key stops a recycled row from keeping the focus of another item's field. */}
        <Stepper
          key={id}
          label={name}
          value={text}
          hasError={isInvalid}
          isUnconfirmed={!isConfirmed}
          onFocusChange={isFocused => (isFocused ? onFocus() : counter.submitText(cell))}
          onChange={value => counter.changeText(id, value)}
          onStep={quantity => counter.submitCount(cell, quantity)}
        />
      </Row>
      {isInvalid && <FieldError error={t('validation.integer', { min: 0, max: MAX_QUANTITY })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  row: { gap: SPACING.xs, marginLeft: -SPACING.lg, marginRight: -SPACING.sm },
  item: { flexGrow: 1, flexShrink: 1, gap: 0 },
  circle: { alignItems: 'center' },
  name: { flex: 1 },
});
