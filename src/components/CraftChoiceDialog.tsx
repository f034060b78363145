import type { ReactNode } from 'react';
import { getCraftLabels } from '../i18n/format';
import type { Craft } from '../types/entities';
import { Chip, ChipGroup } from './Chip';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface CraftChoiceDialogProps {
  title: string;
  body?: string;
  craftList: readonly Craft[];
  onChoose(craftId: string): void;
  onCancel(): void;
}

export function CraftChoiceDialog({
  title,
  body,
  craftList,
  onChoose,
  onCancel,
}: CraftChoiceDialogProps): ReactNode {
  return (
    <Dialog title={title} onCancel={onCancel}>
      {body ? <Text color="secondaryText">{body}</Text> : null}
      <ChipGroup>
        {Array.from(getCraftLabels(craftList), ([craftId, label]) => (
          <Chip key={craftId} role="button" label={label} onPress={() => onChoose(craftId)} />
        ))}
      </ChipGroup>
    </Dialog>
  );
}
