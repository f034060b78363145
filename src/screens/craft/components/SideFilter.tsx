import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { isCraftOverdue, type CraftOverview } from '../../../domain/craft/craftOverview';
import type { CraftSide } from '../../../types/entities';

interface SideFilterProps {
  overviews: CraftOverview[];
  sides: CraftSide[];
  selectedSide: CraftSide | null;
  onChange(side: CraftSide | null): void;
}

/** A side with an overdue craft is marked, so that the filter cannot hide it. */
export function SideFilter({
  overviews,
  sides,
  selectedSide,
  onChange,
}: SideFilterProps): ReactNode {
  const { t } = useTranslation();
  const overdueSides = overviews.filter(isCraftOverdue).map(({ craft }) => craft.side);

  return (
    <ChipScroller>
      <Chip
        label={t('common.all')}
        isSelected={selectedSide === null}
        onPress={() => onChange(null)}
      />
      {sides.map(side => {
        const label = t(`craft.sides.${side}`);
        const isOverdue = overdueSides.includes(side);
        return (
          <Chip
            key={side}
            label={label}
            icon={isOverdue ? 'alert-octagon' : undefined}
            accessibleName={isOverdue ? t('home.sideWithOverdueCraft', { side: label }) : label}
            isSelected={side === selectedSide}
            onPress={() => onChange(side)}
          />
        );
      })}
    </ChipScroller>
  );
}
