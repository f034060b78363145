import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/content/Badge';
import { Icon, type IconName } from '../../components/content/Icon';
import { Caption, Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Column, Row } from '../../components/layout/Layout';
import { isFutureDate, type InspectionLogEntry } from '../../domain/inspections/dueInspections';
import type { ReportedDefect } from '../../domain/inspections/inspectionViews';
import type { JoinedLogEntry } from '../../domain/inspections/sameDayRecords';
import { formatDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { describeInspectionKinds, describeRecord } from '../../i18n/inspectionText';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Craft } from '../../types/entities';
import { countWhere } from '../../utils/collections';

const NOTES_LINE_COUNT = 2;

interface HistoryRowProps {
  craft: Craft;
  entry: JoinedLogEntry;
  /** The defects that were reported on the day of `entry`. */
  defects: readonly ReportedDefect[];
}

/** Returns text such as "5 OK · 1 N/A · Engine 4 min". Faults get a line each. */
function describeResults({ checkResults, engineRunMinutes }: InspectionLogEntry): string {
  const counts = (['OK', 'NOT_APPLICABLE'] as const).map(outcome => {
    const count = countWhere(checkResults, ({ result }) => result === outcome);
    return count > 0 && t(`inspections.history.outcomeCounts.${outcome}`, { count });
  });
  return joinDetails([
    ...counts,
    engineRunMinutes !== null && t('inspections.history.engineRun', { count: engineRunMinutes }),
  ]);
}

function FindingLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size="xs" tone="danger" />
      <Text variant="captionStrong" tone="danger" numberOfLines={NOTES_LINE_COUNT}>
        {text}
      </Text>
    </Row>
  );
}

function Notes({ notes }: { notes: string }): ReactNode {
  return notes ? <Caption numberOfLines={NOTES_LINE_COUNT}>{notes}</Caption> : null;
}

function EntrySummary({ craft, entry, defects }: HistoryRowProps): ReactNode {
  const isFuture = isFutureDate(entry.inspectedAt, useLocalDay().today);
  const details = joinDetails([entry.inspectorName, !entry.isSkipped && describeResults(entry)]);
  const faults = entry.checkResults.filter(({ result }) => !entry.isSkipped && result === 'FAULT');
  return (
    <>
      <Row isWrapping style={styles.title}>
        <Text variant="label">
          {joinDetails([
            formatDate(entry.inspectedAt),
            describeInspectionKinds(entry.inspectionKinds, [craft]),
          ])}
        </Text>
        {entry.isSkipped && <Badge tone="danger" label={t('inspections.notDone')} />}
        {isFuture && (
          <Badge tone="warning" icon="calendar-alert" label={t('inspections.futureDate')} />
        )}
      </Row>
      {details ? <Caption>{details}</Caption> : null}
      {faults.map(({ checkItemId, name }) => (
        <FindingLine
          key={checkItemId}
          icon="alert-octagon"
          text={t('inspections.history.fault', { name })}
        />
      ))}
      {defects.map(({ id, title }) => (
        <FindingLine
          key={id}
          icon="wrench-outline"
          text={t('inspections.history.reported', { title })}
        />
      ))}
    </>
  );
}

function RecordLink({
  record,
  children,
}: PropsWithChildren<{ record: InspectionLogEntry }>): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('EditInspection', { recordId: record.id })}>
      <Row gap="md">
        <Column isFlexible gap="xs" style={styles.lines}>
          {children}
          <Notes notes={record.notes} />
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Touchable>
  );
}

/** One inspection. If it was recorded more than once, each record is a link below the summary. */
export function HistoryRow(props: HistoryRowProps): ReactNode {
  const colors = useColors();
  const { records } = props.entry;
  if (records.length === 1) {
    return (
      <RecordLink record={records[0]}>
        <EntrySummary {...props} />
      </RecordLink>
    );
  }
  return (
    <Column gap="xs" style={styles.lines}>
      <EntrySummary {...props} />
      <Column style={[styles.records, { backgroundColor: colors.inset }]}>
        {records.map(record => (
          <RecordLink key={record.id} record={record}>
            <Text variant="captionStrong">{describeRecord(record, [props.craft])}</Text>
          </RecordLink>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: SPACING.md },
  title: { rowGap: SPACING.xs },
  records: { marginTop: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
});
