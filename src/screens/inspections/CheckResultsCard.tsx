import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge';
import { ListCard } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import type { InspectionLogEntry } from '../../domain/inspections/dueInspections';
import { OUTCOME_APPEARANCE } from './checkAppearance';

/** The checks of a record, in the wording of its day. Renders nothing for a record without any. */
export function CheckResultsCard({ record }: { record: InspectionLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { checkResults, engineRunMinutes, isSkipped } = record;
  if (isSkipped || (checkResults.length === 0 && engineRunMinutes === null)) {
    return null;
  }
  return (
    <ListCard>
      {checkResults.map(({ checkItemId, name, result }) => (
        <ListRow
          key={checkItemId}
          title={name}
          trailing={
            <Badge
              label={t(`inspections.checks.outcomes.${result}`)}
              {...OUTCOME_APPEARANCE[result]}
            />
          }
        />
      ))}
      {engineRunMinutes !== null && (
        <ListRow
          icon="engine-outline"
          title={t('inspections.history.engineRun', { count: engineRunMinutes })}
        />
      )}
    </ListCard>
  );
}
