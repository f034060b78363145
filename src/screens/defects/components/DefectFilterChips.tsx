import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { EMPTY_DEFECT_FILTER, type DefectFilter } from '../../../domain/defects/defectFilter';
import { useDepartments } from '../../../hooks/useDepartments';
import type { DefectFilterStore } from '../../../store/defectFilterStore';
import type { CraftSide } from '../../../types/entities';

interface FilterChipProps<Key extends keyof DefectFilter> {
  filterStore: DefectFilterStore;
  label: string;
  filterKey: Key;
  value: DefectFilter[Key];
}

/** Sets `filterKey` to `value`, or clears it if it has that value. */
function FilterChip<Key extends keyof DefectFilter>({
  filterStore,
  label,
  filterKey,
  value,
}: FilterChipProps<Key>): ReactNode {
  const isSelected = useStore(filterStore, filter => filter[filterKey] === value);
  const nextValue = isSelected ? EMPTY_DEFECT_FILTER[filterKey] : value;
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isSelected}
      onPress={() => filterStore.setState({ [filterKey]: nextValue })}
    />
  );
}

export function DefectFilterChips({
  filterStore,
  sides,
}: {
  filterStore: DefectFilterStore;
  sides: CraftSide[];
}): ReactNode {
  const { t } = useTranslation();
  const { data: departments = [] } = useDepartments();
  return (
    <>
      <ChipScroller>
        <FilterChip
          filterStore={filterStore}
          label={t('defects.critical')}
          filterKey="isCriticalOnly"
          value
        />
        <FilterChip
          filterStore={filterStore}
          label={t('defects.hasDueDate')}
          filterKey="isWithDueDateOnly"
          value
        />
        {departments.map(({ id, name }) => (
          <FilterChip
            key={id}
            filterStore={filterStore}
            label={name}
            filterKey="departmentId"
            value={id}
          />
        ))}
      </ChipScroller>
      <ChipScroller>
        <FilterChip
          filterStore={filterStore}
          label={t('defects.noWorkOrder')}
          filterKey="isWithoutWorkOrderOnly"
          value
        />
        {sides.length > 1 &&
          sides.map(side => (
            <FilterChip
              key={side}
              filterStore={filterStore}
              label={t(`craft.sides.${side}`)}
              filterKey="side"
              value={side}
            />
          ))}
      </ChipScroller>
    </>
  );
}
