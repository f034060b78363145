import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Row } from '../../../components/layout/Layout';
import type { BoatCheck } from '../../../domain/rounds/boatAnswers';
import { countWhere } from '../../../utils/collections';
import type { BoatEditor } from '../useBoatForm';
import { useDoubleTapGuard } from '../useDoubleTapGuard';

const SECONDARY_BUTTON_WIDTH = 96;
const SUBMIT_BUTTON_WIDTH = 180;

interface BoatFooterProps {
  editor: BoatEditor;
  boatChecks: readonly BoatCheck[];
  isSkipped: boolean;
  isLastBoat: boolean;
}

/** Names what submitting does to the unanswered checks. */
function getSubmitAction(boatChecks: readonly BoatCheck[]): 'ALL_OK' | 'REST_OK' | 'SAVE' {
  const unansweredCount = countWhere(boatChecks, ({ outcome }) => outcome === undefined);
  if (unansweredCount === 0) {
    return 'SAVE';
  }
  return unansweredCount === boatChecks.length ? 'ALL_OK' : 'REST_OK';
}

export function BoatFooter({
  editor,
  boatChecks,
  isSkipped,
  isLastBoat,
}: BoatFooterProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const action = isSkipped ? 'SAVE' : getSubmitAction(boatChecks);
  const isGuarded = useDoubleTapGuard();
  const { form } = editor;

  /** Validates first, because the error of a hidden field would block saving without a message. */
  async function showSkipReason(): Promise<void> {
    if (await form.trigger('engineMinutesText', { shouldFocus: true })) {
      form.setValue('isSkipped', true);
    }
  }

  function showChecks(): void {
    form.setValue('skipReason', '');
    form.setValue('isSkipped', false);
  }

  return (
    <>
      <ErrorNotice error={editor.error} />
      <Row isWrapping>
        <View style={[styles.secondary, { minWidth: SECONDARY_BUTTON_WIDTH * fontScale }]}>
          <Button
            variant="outlined"
            label={t(isSkipped ? 'inspections.round.boat.inspect' : 'inspections.notDone')}
            isDisabled={editor.isPending}
            onPress={isSkipped ? showChecks : showSkipReason}
          />
        </View>
        <View style={[styles.submit, { flexBasis: SUBMIT_BUTTON_WIDTH * fontScale }]}>
          <Button
            icon={action === 'SAVE' ? undefined : 'check-all'}
            label={t(`inspections.round.boat.submit.${action}.${isLastBoat ? 'finish' : 'next'}`)}
            isBusy={editor.isPending}
            isDisabled={isGuarded}
            onPress={editor.submitBoat}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  submit: { flexGrow: 6, flexShrink: 1 },
});
