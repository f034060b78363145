import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmProvider';
import { CraftStrip } from '../../components/CraftStrip';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenContent';
import { Caption } from '../../components/Text';
import type { VesselGearMatrix } from '../../database/vesselGearQueries';
import type { GearCell } from '../../domain/gearMatrix';
import { useGearMatrix } from '../../hooks/useGear';
import type { RouteParams, ScreenProps } from '../../types/routes';
import { CountRow } from './components/CountRow';
import { useGearCounter, type GearCounter } from './useGearCounter';

function CountFooter({ cells, counter }: { cells: GearCell[]; counter: GearCounter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const countedIds = useStore(counter.store, state => state.countedIds);
  const uncountedCells = cells.filter(({ line }) => !countedIds.has(line.id));

  async function markRestAsFull(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('gear.count.markRestQuestion', { count: uncountedCells.length }),
      body: t('gear.count.markRestBody'),
      confirmLabel: t('gear.count.markRestConfirm'),
    });
    if (isConfirmed) {
      await counter.saveCounts(
        uncountedCells.map(({ line, status }) => ({
          id: line.id,
          quantity: Math.max(line.quantity, status.requiredQty),
        })),
      );
    }
  }

  return (
    <ScreenFooter>
      <Caption align="center">
        {t('gear.count.progress', {
          countedCount: cells.length - uncountedCells.length,
          itemCount: cells.length,
        })}
      </Caption>
      {uncountedCells.length > 0 ? (
        <Button icon="check-all" label={t('gear.count.markRest')} onPress={markRestAsFull} />
      ) : (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
    </ScreenFooter>
  );
}

function CountList({
  matrix,
  vesselKey,
  craftId,
}: RouteParams['GearCount'] & { matrix: VesselGearMatrix }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counter = useGearCounter();
  const [focusedIndex, setFocusedIndex] = useState<number>();
  const cells = matrix.rows.flatMap(row => row.cellByCraftId[craftId] ?? []);

  if (cells.length === 0) {
    return (
      <EmptyState
        icon="lifebuoy"
        title={t('gear.count.emptyTitle')}
        body={t('gear.count.emptyBody')}
      >
        <Button
          label={t('gear.starter.title')}
          onPress={() => navigation.navigate('StarterList', { vesselKey })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <GroupedList
        sections={[{ rows: cells }]}
        getKey={({ line }) => line.id}
        renderRow={cell => (
          <CountRow
            cell={cell}
            counter={counter}
            onFocus={() => setFocusedIndex(cells.indexOf(cell))}
          />
        )}
        focusedIndex={focusedIndex}
      />
      <CountFooter cells={cells} counter={counter} />
    </>
  );
}

export function GearCountScreen({ route: { params } }: ScreenProps<'GearCount'>): ReactNode {
  const { t } = useTranslation();
  const query = useGearMatrix(params.vesselKey);
  const craft = query.data?.craftList.find(({ id }) => id === params.craftId);
  return (
    <Screen title={t('gear.count.title')}>
      {craft && <CraftStrip craft={craft} />}
      <QueryView query={query}>{matrix => <CountList matrix={matrix} {...params} />}</QueryView>
    </Screen>
  );
}
