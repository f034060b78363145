import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { LinkRow } from '../../components/lists/ListRow';
import { getVesselKey } from '../../domain/craft/vessels';
import type { DatedInspection } from '../../domain/inspections/dueInspections';
import type { DueRow } from '../../domain/inspections/dueList';
import { formatCompactDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import { joinDetails } from '../../i18n/format';
import { getKindTitle } from '../../i18n/inspectionText';

function DueDate({ state, dueAt, daysUntilDue }: DatedInspection): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  switch (state) {
    case 'OVERDUE':
      return <Badge tone="danger" label={t('common.dayCount', { count: -daysUntilDue })} />;
    case 'DUE_TODAY':
      return <Badge tone="warning" label={t('inspections.due.today')} />;
    case 'UPCOMING':
      return <Text variant="label">{formatCompactDate(dueAt, today)}</Text>;
  }
}

export function DueInspectionRow({
  craft,
  inspection,
  craftLabel,
}: DueRow & { craftLabel?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { kind } = inspection;
  const title = joinDetails([craftLabel, getKindTitle(kind, [craft])]);

  function openForm(): void {
    navigation.navigate('NewInspection', {
      vesselKey: getVesselKey(craft),
      craftId: craft.id,
      kind,
    });
  }

  if (inspection.state === 'NO_RECORD') {
    return (
      <LinkRow title={title} subtitle={t('inspections.due.startTracking')} onPress={openForm} />
    );
  }
  const { interval, lastInspectedAt } = inspection;
  const subtitle = joinDetails([
    t(kind === 'ROUTINE' ? 'inspections.everyDays' : 'inspections.everyMonths', {
      count: interval,
    }),
    lastInspectedAt &&
      t('inspections.due.lastDate', { date: formatCompactDate(lastInspectedAt, today) }),
  ]);
  return (
    <LinkRow
      title={title}
      subtitle={subtitle}
      trailing={<DueDate {...inspection} />}
      onPress={openForm}
    />
  );
}
