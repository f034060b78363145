import type { ReactNode } from 'react';
import { RadioRow } from '../../../components/controls/ToggleRows';
import { Dialog } from '../../../components/feedback/Dialog';
import { DividedRows } from '../../../components/layout/Card';

interface OptionDialogProps<Value> {
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A list of options that closes on a choice. */
export function OptionDialog<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  function chooseValue(chosenValue: Value): void {
    onClose();
    if (chosenValue !== value) {
      onChange(chosenValue);
    }
  }

  return (
    <Dialog title={title} onCancel={onClose}>
      <DividedRows>
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            title={option.title}
            subtitle={option.subtitle}
            value={option.value === value}
            onChange={() => chooseValue(option.value)}
          />
        ))}
      </DividedRows>
    </Dialog>
  );
}
