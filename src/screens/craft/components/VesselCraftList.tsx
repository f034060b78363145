import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { CardList } from '../../../components/lists/CardList';
import { GroupedList } from '../../../components/lists/GroupedList';
import { listOccupiedSides } from '../../../domain/craft/craftForm';
import type { VesselOverview } from '../../../domain/craft/craftOverview';
import { useStores } from '../../../hooks/useStores';
import { DraftNotices } from '../../defects/components/DraftNotices';
import { RecoveryNotices } from '../../recovery/RecoveryNotices';
import { ContinueRoundCard } from '../../rounds/ContinueRoundCard';
import { CraftCard } from './CraftCard';
import { CraftRow } from './CraftRow';
import { ExportPrompt } from './ExportPrompt';
import { SideFilter } from './SideFilter';
import { SummaryTiles } from './SummaryTiles';

const MIN_CRAFT_COUNT_FOR_ROWS = 9;

export function VesselCraftList({ vessel }: { vessel: VesselOverview }): ReactNode {
  const { homeFilter } = useStores();
  const storedSide = useStore(homeFilter, filter => filter.side);
  const { overviews } = vessel;
  const craftList = overviews.map(({ craft }) => craft);
  const sides = listOccupiedSides(craftList);
  // The last craft of the stored side may have been deleted or moved.
  const selectedSide = sides.find(side => side === storedSide) ?? null;

  const shownOverviews = overviews.filter(
    ({ craft }) => selectedSide === null || craft.side === selectedSide,
  );
  const header = (
    <>
      <RecoveryNotices />
      <DraftNotices craftList={craftList} />
      <SummaryTiles vessel={vessel} />
      <ContinueRoundCard vesselKey={vessel.key} />
      <ExportPrompt />
      {sides.length > 1 && (
        <SideFilter
          overviews={overviews}
          sides={sides}
          selectedSide={selectedSide}
          onChange={side => homeFilter.setState({ side })}
        />
      )}
    </>
  );

  return overviews.length >= MIN_CRAFT_COUNT_FOR_ROWS ? (
    <GroupedList
      hasFab
      sections={[{ rows: shownOverviews }]}
      getKey={({ craft }) => craft.id}
      renderRow={overview => <CraftRow overview={overview} />}
      header={header}
    />
  ) : (
    <CardList
      items={shownOverviews}
      getKey={({ craft }) => craft.id}
      renderCard={overview => <CraftCard overview={overview} />}
      header={header}
    />
  );
}
