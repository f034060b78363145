import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Caption } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { getVesselKey } from '../../domain/craft/vessels';
import { quantitySchema } from '../../domain/gear/gearForms';
import type { GearCountData } from '../../domain/gear/gearViews';
import { useGearCountData } from '../../hooks/useGear';
import { formatList } from '../../i18n/format';
import type { ScreenProps } from '../routes';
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
    ({ entry }) =>
      !countedIds.includes(entry.id) && !quantitySchema.safeParse(texts[entry.id]).success,
  );
  // A quantity of 0 usually means that the entry has never been counted.
  const shortNames = uncountedCells
    .filter(({ entry, status }) => status.shortQty > 0 && entry.quantity > 0)
    .map(({ entry }) => entry.name);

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
        uncountedCells.map(({ entry, status }) => ({
          id: entry.id,
          quantity: Math.max(entry.quantity, status.requiredQty),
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
        getKey={({ entry }) => entry.id}
        renderRow={cell => (
          <CountRow
            cell={cell}
            isCounted={countedIds.includes(cell.entry.id)}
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
