import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields';
import { Card, ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { MAX_INSPECTION_NOTES_LENGTH } from '../../../domain/inspections/inspectionForm';
import { MAX_SKIP_REASON_LENGTH } from '../../../domain/rounds/boatAnswers';
import type { BoatForm } from '../useBoatForm';

/** Stays folded until the boat has a note. */
export function BoatNoteCard({ form }: { form: BoatForm }): ReactNode {
  const { t } = useTranslation();
  const [hasInitialNote] = useState(form.getValues('notes') !== '');
  const [isOpen, setIsOpen] = useState(hasInitialNote);
  if (!isOpen) {
    return (
      <ListCard>
        <LinkRow
          icon="note-text-outline"
          title={t('inspections.round.boat.addNote')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <FormTextField
        form={form}
        name="notes"
        label={t('inspections.round.boat.note')}
        multiline
        autoFocus={!hasInitialNote}
        characterLimit={MAX_INSPECTION_NOTES_LENGTH}
      />
    </Card>
  );
}

export function SkipReasonCard({
  form,
  craftLabel,
}: {
  form: BoatForm;
  craftLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('inspections.round.boat.notDoneTitle', { name: craftLabel })}>
      <FormTextField
        form={form}
        name="skipReason"
        label={t('inspections.form.reason')}
        placeholder={t('inspections.form.reasonPlaceholder')}
        hint={t('inspections.form.skippedHint')}
        multiline
        autoFocus={form.getValues('skipReason') === ''}
        characterLimit={MAX_SKIP_REASON_LENGTH}
      />
    </Card>
  );
}
