import type { ReactNode } from 'react';
import { Chip, ChipGroup } from './Chip';

interface ChoiceChipsProps<Value> {
  options: readonly Value[];
  value: Value | null;
  getLabel(option: Value): string;
  onChange(option: Value): void;
}

/** A group of chips of which one is selected. */
export function ChoiceChips<Value extends string | number>({
  options,
  value,
  getLabel,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipGroup>
      {options.map(option => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}
