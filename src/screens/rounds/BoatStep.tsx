import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { selectCraftChecks } from '../../domain/inspections/checkItems';
import { listBoatChecks, selectLinkableDefects } from '../../domain/rounds/boatAnswers';
import {
  countSavedBoats,
  getNextIndex,
  type Round,
  type RoundData,
} from '../../domain/rounds/round';
import { formatDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import type { RoundDraft } from '../../hooks/useRound';
import { getCraftLabels } from '../../i18n/format';
import { describeRecord } from '../../i18n/inspectionText';
import { useColors } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { getRequiredValue, indexById } from '../../utils/collections';
import { useVoiceOverAnnouncement } from '../../utils/useVoiceOverAnnouncement';
import { BoatActions } from './components/BoatActions';
import { BoatChecksCard } from './components/BoatChecksCard';
import { BoatDefectsCard } from './components/BoatDefectsCard';
import { BoatFooter } from './components/BoatFooter';
import { BoatNoteCard, SkipReasonCard } from './components/BoatTextCards';
import { EngineCard } from './components/EngineCard';
import { useBoatForm } from './useBoatForm';

function ProgressLine({ round }: { round: Round }): ReactNode {
  const colors = useColors();
  const percent = (100 * countSavedBoats(round)) / round.boats.length;
  return (
    <View aria-hidden style={{ backgroundColor: colors.divider }}>
      <View style={[styles.progress, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

function BoatNotices({ round, craftList, sameDayRecords }: RoundData): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { craftId, isSaved } = round.boats[round.currentIndex];
  const record = sameDayRecords.find(other => other.craftId === craftId);
  return (
    <>
      {round.inspectedAt !== today && (
        <Notice
          icon="calendar-outline"
          title={t('inspections.round.boat.otherDay', { date: formatDate(round.inspectedAt) })}
        />
      )}
      {record && !isSaved && (
        <Notice
          tone="warning"
          icon="history"
          title={t('inspections.round.boat.recordedTitle')}
          body={t('inspections.round.boat.recordedBody', {
            record: describeRecord(
              record,
              craftList.filter(({ id }) => id === craftId),
            ),
          })}
        />
      )}
    </>
  );
}

export function BoatStep({ data, draft }: { data: RoundData; draft: RoundDraft }): ReactNode {
  const { t } = useTranslation();
  const { round, craftList, checkItems, defects } = data;
  const craft = getRequiredValue(indexById(craftList), round.boats[round.currentIndex].craftId);
  const name = getRequiredValue(getCraftLabels(craftList), craft.id);
  const editor = useBoatForm(data, draft);
  const { form } = editor;
  const [outcomes, isSkipped] = useWatch({
    control: form.control,
    name: ['outcomes', 'isSkipped'],
  });
  const activeDefects = defects.filter(
    defect => defect.craftId === craft.id && defect.status === 'ACTIVE',
  );
  const checks = selectCraftChecks(checkItems, round.inspectionKinds, craft.type);
  const boatChecks = listBoatChecks(checks, activeDefects, outcomes);
  const title = t('inspections.round.boat.title', {
    name,
    number: round.currentIndex + 1,
    boatCount: round.boats.length,
  });
  useVoiceOverAnnouncement(title);

  return (
    <Screen
      title={title}
      backIcon="close"
      actions={<BoatActions round={round} onMove={editor.moveToBoat} />}
    >
      <ProgressLine round={round} />
      <ScreenContent
        footer={
          <BoatFooter
            editor={editor}
            boatChecks={boatChecks}
            isSkipped={isSkipped}
            isLastBoat={getNextIndex(round) === round.boats.length}
          />
        }
      >
        <BoatNotices {...data} />
        {isSkipped ? (
          <SkipReasonCard form={form} craftLabel={name} />
        ) : (
          <>
            <EngineCard form={form} />
            <BoatChecksCard
              form={form}
              craft={craft}
              boatChecks={boatChecks}
              linkableDefects={selectLinkableDefects(activeDefects, checkItems)}
            />
            <BoatDefectsCard craftId={craft.id} defects={activeDefects} />
          </>
        )}
        <BoatNoteCard form={form} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: SPACING.xs },
});
