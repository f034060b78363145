import type { ReactNode } from 'react';
import { getCraftLabels } from '../../i18n/format';
import type { Craft } from '../../types/entities';
import { Text } from '../content/Text';
import { Chip, ChipGroup } from '../controls/Chip';
import { Dialog } from '../feedback/Dialog';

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
