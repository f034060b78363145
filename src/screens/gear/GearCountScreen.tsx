import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { getVesselKey } from '../../domain/craft/vessels';
import { tracksExpiry } from '../../domain/gear/gearStatus';
import type { GearCountData } from '../../domain/gear/gearViews';
import { useGearCountData } from '../../hooks/useGear';
import { useLocalDay } from '../../hooks/useLocalDay';
import type { Craft } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { CountFooter, CountProgress } from './components/CountBars';
import { LotDialog } from './components/CountDialogs';
import { CountRow } from './components/CountRow';
import { useGearCounter } from './useGearCounter';

function EmptyCount({ craft }: { craft: Craft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <CraftStrip craft={craft} />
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
    </>
  );
}

function CountList({ data }: { data: GearCountData }): ReactNode {
  const { t } = useTranslation();
  const counter = useGearCounter(data.cells);
  const [focusedIndex, setFocusedIndex] = useState<number>();
  const [datedCells, otherCells] = partition(data.cells, ({ entry }) => tracksExpiry(entry));

  return (
    <>
      <CountProgress data={data} counter={counter} />
      <GroupedList
        sections={[
          { title: t('gear.count.datedTitle'), rows: datedCells },
          {
            title: datedCells.length > 0 ? t('gear.count.otherTitle') : undefined,
            rows: otherCells,
          },
        ]}
        getKey={({ entry }) => entry.id}
        renderRow={cell => (
          <CountRow
            cell={cell}
            isCountedToday={data.countedIds.includes(cell.entry.id)}
            counter={counter}
            onFocus={() => setFocusedIndex([...datedCells, ...otherCells].indexOf(cell))}
          />
        )}
        focusedIndex={focusedIndex}
      />
      <CountFooter data={data} counter={counter} />
      {counter.lotQuestion && (
        <LotDialog question={counter.lotQuestion} onAnswer={counter.answerLotQuestion} />
      )}
    </>
  );
}

export function GearCountScreen({ route: { params } }: ScreenProps<'GearCount'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  return (
    <Screen title={t('gear.count.title')}>
      <QueryView query={useGearCountData(params.craftId)}>
        {data =>
          // The key saves and discards the previous day's input at midnight.
          data.cells.length > 0 ? (
            <CountList key={today} data={data} />
          ) : (
            <EmptyCount craft={data.craft} />
          )
        }
      </QueryView>
    </Screen>
  );
}
