import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { SearchField } from '../../../components/forms/SearchField';
import { CardList } from '../../../components/lists/CardList';
import {
  createDefectPredicate,
  EMPTY_DEFECT_FILTER,
  isFilterActive,
} from '../../../domain/defects/defectFilter';
import { useDefectList } from '../../../hooks/useDefects';
import { useStores } from '../../../hooks/useStores';
import { getCraftLabels } from '../../../i18n/format';
import type { DefectFilterStore } from '../../../store/defectFilterStore';
import type { Craft, DefectStatus } from '../../../types/entities';
import { listIds } from '../../../utils/collections';
import { DefectCard } from './DefectCard';

const EMPTY_ICONS = { ACTIVE: 'shield-check-outline', COMPLETED: 'check-circle-outline' } as const;

interface DefectListProps {
  craftList: Craft[];
  status: DefectStatus;
  filterStore: DefectFilterStore;
}

function DefectSearch({ filterStore }: Pick<DefectListProps, 'filterStore'>): ReactNode {
  const { t } = useTranslation();
  const searchText = useStore(filterStore, filter => filter.searchText);
  return (
    <SearchField
      label={t('defects.search')}
      value={searchText}
      onChange={text => filterStore.setState({ searchText: text })}
    />
  );
}

/** The defects of `craftList` under a search field. `children` are further filter controls. */
export function DefectList({
  craftList,
  status,
  filterStore,
  children,
}: PropsWithChildren<DefectListProps>): ReactNode {
  const { t } = useTranslation();
  const filter = useDeferredValue(useStore(filterStore));
  const query = useDefectList(listIds(craftList), status, isFilterActive(filter));
  const matchesFilter = createDefectPredicate(filter);
  const { savedDefect } = useStores();
  const savedDefectId = useStore(savedDefect, ({ defect }) => defect?.id);
  const craftLabels = craftList.length > 1 ? getCraftLabels(craftList) : undefined;

  const noDefects = (
    <InlineEmptyState
      icon={EMPTY_ICONS[status]}
      title={t(`defects.empty.${status}.title`)}
      body={t(`defects.empty.${status}.body`)}
    />
  );
  const noMatches = (
    <InlineEmptyState
      icon="magnify"
      title={t('defects.noMatchTitle')}
      body={t('defects.noMatchBody')}
    >
      <Button
        variant="outlined"
        label={t('defects.showAll')}
        onPress={() => filterStore.setState(EMPTY_DEFECT_FILTER)}
      />
    </InlineEmptyState>
  );
  const filterControls = (
    <>
      <DefectSearch filterStore={filterStore} />
      {children}
    </>
  );

  return (
    <QueryView query={query}>
      {defects => (
        <CardList
          items={defects.filter(matchesFilter)}
          getKey={defect => defect.id}
          renderCard={defect => (
            <DefectCard defect={defect} craftLabel={craftLabels?.get(defect.craftId)} />
          )}
          revealedKey={savedDefectId}
          onRevealed={() => savedDefect.setState({ defect: null })}
          header={defects.length > 0 && filterControls}
          emptyState={defects.length > 0 ? noMatches : noDefects}
        />
      )}
    </QueryView>
  );
}
