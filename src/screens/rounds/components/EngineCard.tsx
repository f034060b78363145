import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { FormNumberField } from '../../../components/forms/FormFields';
import { Card, ListCard } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import {
  formatElapsedTime,
  getElapsedMs,
  MIN_ENGINE_RUN_MS,
  stopTimer,
  type EngineTimer,
} from '../../../domain/rounds/engineRun';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/tokens';
import type { BoatForm } from '../useBoatForm';

const TICK_INTERVAL_MS = 250;
const MIN_READING_WIDTH = 120;

function ElapsedTime({ timer }: { timer: EngineTimer }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    if (timer.startedAt === null) {
      return;
    }
    const intervalId = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, timer.startedAt]);

  const elapsedMs = getElapsedMs(timer, now);
  const isLongEnough = elapsedMs >= MIN_ENGINE_RUN_MS;
  return (
    <Column isFlexible>
      <Text role="timer" variant="headline" style={styles.time}>
        {formatElapsedTime(elapsedMs)}
      </Text>
      <Caption tone={isLongEnough ? 'success' : undefined}>
        {t(isLongEnough ? 'inspections.round.engine.reached' : 'inspections.round.engine.hint')}
      </Caption>
    </Column>
  );
}

/** Times the engine run, or takes its minutes as text. */
export function EngineCard({ form }: { form: BoatForm }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control: form.control, name: 'engineTimer' });
  const [isTyped, setIsTyped] = useState(form.getValues('engineMinutesText') !== '');
  const timer = field.value;
  const action = timer.startedAt === null ? 'start' : 'stop';

  function toggleTimer(): void {
    const now = clock.getNow();
    field.onChange(action === 'start' ? { ...timer, startedAt: now } : stopTimer(timer, now));
  }

  function showTimer(): void {
    form.setValue('engineMinutesText', '', { shouldValidate: true });
    setIsTyped(false);
  }

  if (isTyped) {
    return (
      <Card>
        <FormNumberField
          form={form}
          name="engineMinutesText"
          label={t('inspections.round.engine.minutes')}
          autoFocus={form.getValues('engineMinutesText') === ''}
        />
        <View style={styles.timerLink}>
          <Button
            variant="text"
            icon="timer-outline"
            label={t('inspections.round.engine.useTimer')}
            onPress={showTimer}
          />
        </View>
      </Card>
    );
  }
  return (
    <ListCard>
      <Row isWrapping justify="flex-end" style={styles.timer}>
        <Row gap="md" style={[styles.reading, { flexBasis: MIN_READING_WIDTH * fontScale }]}>
          <Icon name="engine-outline" color="accent" />
          <ElapsedTime timer={timer} />
        </Row>
        <Row gap="xs">
          {action === 'start' && (
            <IconButton
              icon="keyboard-outline"
              color="secondaryText"
              label={t('inspections.round.engine.type')}
              onPress={() => setIsTyped(true)}
            />
          )}
          <View style={styles.timerButton}>
            <Button
              variant="outlined"
              icon={action === 'start' ? 'play' : 'stop'}
              label={t(`inspections.round.engine.${action}`)}
              accessibleName={t(`inspections.round.engine.${action}Name`)}
              onPress={toggleTimer}
            />
          </View>
        </Row>
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  timer: { columnGap: 0, paddingVertical: SPACING.md },
  reading: { flexGrow: 1, flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
  timerButton: { minWidth: 88 },
  timerLink: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
