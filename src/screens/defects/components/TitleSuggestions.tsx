import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { suggestTitles } from '../../../domain/defects/titleSuggestions';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import { useDefectTitles } from '../../../hooks/useDefects';

export function TitleSuggestions({ form }: { form: DefectForm }): ReactNode {
  const { data: earlierTitles = [] } = useDefectTitles();
  const suggestions = suggestTitles(
    earlierTitles,
    useWatch({ control: form.control, name: 'title' }),
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {suggestions.map(title => (
        <Chip
          key={title}
          role="button"
          icon="history"
          label={title}
          onPress={() => form.setValue('title', title, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}
