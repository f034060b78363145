import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/layout/Layout';
import type { BoatCheck } from '../../../domain/rounds/boatAnswers';
import type { RoundDefect } from '../../../domain/rounds/round';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { CHECK_OUTCOMES, type CheckOutcome } from '../../../types/entities';
import { OUTCOME_APPEARANCE } from '../../inspections/checkAppearance';

const MIN_NAME_WIDTH = 120;

interface OutcomeButtonProps {
  checkName: string;
  outcome: CheckOutcome;
  isSelected: boolean;
  onPress(): void;
}

function OutcomeButton({ checkName, outcome, isSelected, onPress }: OutcomeButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { tone, icon } = OUTCOME_APPEARANCE[outcome];
  const label = t(`inspections.checks.outcomes.${outcome}`);
  const selectedTone = isSelected ? tone : undefined;
  const colorStyle = isSelected
    ? { backgroundColor: colors.status[tone].background, borderColor: colors.status[tone].text }
    : { borderColor: colors.controlBorder };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('inspections.round.boat.answerName', { check: checkName, outcome: label })}
      onPress={() => onPress()}
      style={[styles.button, colorStyle]}
    >
      <Icon name={icon} size="sm" color="secondaryText" tone={selectedTone} />
      <Text variant="captionStrong" color="secondaryText" tone={selectedTone}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CheckRowProps {
  boatCheck: BoatCheck<RoundDefect>;
  onAnswer(outcome: CheckOutcome): void;
}

export function CheckRow({
  boatCheck: { check, defects, outcome },
  onAnswer,
}: CheckRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={styles.row}>
      <Column style={[styles.text, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <Text variant="label">{check.name}</Text>
        {defects.map(({ id, title }) => (
          <Caption key={id} tone="danger" numberOfLines={2}>
            {title}
          </Caption>
        ))}
        {outcome === 'FAULT' && defects.length === 0 && (
          <Caption>{t('inspections.round.boat.noDefect')}</Caption>
        )}
      </Column>
      <Row gap="xs" role="radiogroup" aria-label={check.name} style={styles.buttons}>
        {CHECK_OUTCOMES.map(option => (
          <OutcomeButton
            key={option}
            checkName={check.name}
            outcome={option}
            isSelected={option === outcome}
            onPress={() => onAnswer(option)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  // The name takes the free width of a shared line, and the buttons fill a line of their own.
  text: { flexGrow: 1000, flexShrink: 1, gap: 2 },
  buttons: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
