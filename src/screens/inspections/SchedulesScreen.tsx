import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/ToggleRows';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import type { CraftOverview } from '../../domain/craft/craftOverview';
import { useAction } from '../../hooks/useAction';
import { useVesselOverview } from '../../hooks/useCraft';
import { useSetSchedulesEnabled } from '../../hooks/useInspections';
import { SCHEDULE_KINDS, type ScheduleKind } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import type { ScreenProps } from '../routes';

const SCHEDULE_ICONS: Record<ScheduleKind, IconName> = {
  MONTHLY: 'calendar-month-outline',
  LAUNCH: 'waves',
  ANNUAL: 'clipboard-search-outline',
  FIVE_YEARLY: 'hook',
};

/** The switch is on only when every craft tracks `kind`. */
function VesselScheduleRow({
  kind,
  overviews,
}: {
  kind: ScheduleKind;
  overviews: CraftOverview[];
}): ReactNode {
  const { t } = useTranslation();
  const setSchedulesEnabled = useSetSchedulesEnabled();
  const { runTask } = useAction();
  const craftList = overviews.map(({ craft }) => craft);
  const enabledCount = countWhere(overviews, ({ scheduledInspections }) =>
    scheduledInspections.some(inspection => inspection.kind === kind),
  );

  return (
    <>
      <SwitchRow
        icon={SCHEDULE_ICONS[kind]}
        title={t(`inspections.kinds.${kind}`)}
        subtitle={t('inspections.schedules.trackedCount', {
          enabledCount,
          craftCount: craftList.length,
        })}
        value={enabledCount === craftList.length}
        onChange={isEnabled => runTask(() => setSchedulesEnabled(craftList, kind, isEnabled))}
      />
      {enabledCount > 0 && enabledCount < craftList.length && (
        <Button
          variant="text"
          label={t('inspections.schedules.disableAll', {
            kind: t(`inspections.shortKinds.${kind}`),
          })}
          onPress={() => runTask(() => setSchedulesEnabled(craftList, kind, false))}
        />
      )}
    </>
  );
}

export function SchedulesScreen({ route }: ScreenProps<'Schedules'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspections.schedules.title')}>
      <QueryView query={useVesselOverview(route.params.vesselKey)}>
        {overviews => (
          <ScreenContent>
            <ListCard>
              {SCHEDULE_KINDS.map(kind => (
                <VesselScheduleRow key={kind} kind={kind} overviews={overviews} />
              ))}
            </ListCard>
            <Text color="secondaryText">{t('inspections.schedules.hint')}</Text>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
