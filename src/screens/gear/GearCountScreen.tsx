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
import type { GearCountData } from '../../database/vesselGearQueries';
import { quantitySchema } from '../../domain/gearForms';
import { getVesselKey } from '../../domain/vessels';
import { useGearCountData } from '../../hooks/useGear';
import { formatList } from '../../i18n/format';
import type { ScreenProps } from '../../types/routes';
import { CountRow } from './components/CountRow';
import { useGearCounter, type GearCounter } from './useGearCounter';

function CountFooter({
  cells,
  countedIds,
  counter,
}: GearCountData & { counter: GearCounter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const texts = useStore(counter.textStore);
  const uncountedCells = cells.filter(
    ({ line }) =>
      !countedIds.includes(line.id) && !quantitySchema.safeParse(texts[line.id]).success,
  );
  // A quantity of 0 usually means that the entry has never been counted.
  const shortNames = uncountedCells
    .filter(({ line, status }) => status.shortQty > 0 && line.quantity > 0)
    .map(({ line }) => line.name);

  async function markRestAsFull(): Promise<void> {
    counter.saveTypedCounts();
    const isConfirmed = await requestConfirmation({
      title: t('gear.count.markRestQuestion', { count: uncountedCells.length }),
      body: t('gear.count.markRestBody', {
        count: shortNames.length,
        names: formatList(shortNames),
      }),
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

function CountList(data: GearCountData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counter = useGearCounter();
  const [focusedIndex, setFocusedIndex] = useState<number>();
  const { craft, cells, countedIds } = data;

  if (cells.length === 0) {
    return (
      <EmptyState
        icon="lifebuoy"
        title={t('gear.count.emptyTitle')}
        body={t('gear.count.emptyBody')}
      >
        <Button
          label={t('gear.starter.title')}
          onPress={() => navigation.navigate('StarterList', { vesselKey: getVesselKey(craft) })}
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
            isCounted={countedIds.includes(cell.line.id)}
            counter={counter}
            onFocus={() => setFocusedIndex(cells.indexOf(cell))}
          />
        )}
        focusedIndex={focusedIndex}
      />
      <CountFooter {...data} counter={counter} />
    </>
  );
}

export function GearCountScreen({ route: { params } }: ScreenProps<'GearCount'>): ReactNode {
  const { t } = useTranslation();
  const query = useGearCountData(params.craftId);
  return (
    <Screen title={t('gear.count.title')}>
      {query.data && <CraftStrip craft={query.data.craft} />}
      <QueryView query={query}>{data => <CountList {...data} />}</QueryView>
    </Screen>
  );
}
