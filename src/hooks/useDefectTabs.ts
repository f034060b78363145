import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createDefectPredicate, EMPTY_DEFECT_FILTER } from '../domain/defects/defectFilter';
import { createDefectFilterStore, type DefectFilterStore } from '../store/defectFilterStore';
import type { Craft, DefectStatus } from '../types/entities';
import { listIds } from '../utils/collections';
import { useDefects } from './useDefects';
import { useStores } from './useStores';

interface DefectTabs {
  filterStore: DefectFilterStore;
  /** The Active tab counts the defects that pass the filter. */
  segments: { value: DefectStatus; label: string; count?: number }[];
}

/**
 * The state of a screen that lists the defects of `craftList` in tabs. When a defect is created, it
 * clears the filter and calls `showTab`, so that the list can show that defect.
 */
export function useDefectTabs(
  craftList: readonly Craft[],
  showTab: (status: DefectStatus) => void,
): DefectTabs {
  const { t } = useTranslation();
  const { savedDefect } = useStores();
  const [filterStore] = useState(createDefectFilterStore);
  const { data: activeDefects } = useDefects(listIds(craftList), 'ACTIVE');
  const filter = useDeferredValue(useStore(filterStore));

  const handleCreation = useEffectEvent((status: DefectStatus) => {
    filterStore.setState(EMPTY_DEFECT_FILTER);
    showTab(status);
  });
  useEffect(() => {
    // A defect that was created before this screen opened must not scroll its list.
    savedDefect.setState({ defect: null });
    return savedDefect.subscribe(({ defect }) => defect && handleCreation(defect.status));
  }, [savedDefect]);

  const count = activeDefects?.filter(createDefectPredicate(filter)).length;
  return {
    filterStore,
    segments: [
      { value: 'ACTIVE', label: t('defects.tabs.ACTIVE'), count },
      { value: 'COMPLETED', label: t('defects.tabs.COMPLETED') },
    ],
  };
}
