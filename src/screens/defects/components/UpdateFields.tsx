import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Field } from '../../../components/forms/Field';
import { FormTextField, type Form } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Row } from '../../../components/layout/Layout';
import {
  MAX_UPDATE_LENGTH,
  SELECTABLE_UPDATE_KINDS,
  type UpdateFormValues,
} from '../../../domain/defects/updateForm';
import { MAX_PHOTO_COUNT } from '../../../domain/photos/formPhotos';
import type { DraftFormScreen } from '../../../hooks/useDefectDraft';
import type { CalendarDate } from '../../../types/entities';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { DateField } from '../../shared/DateField';
import { PhotoTiles } from './PhotoTiles';

/** Names the group of strings under `defects` that words the form. */
export type UpdateVariant = 'updates' | 'closeOut';

interface UpdateFieldsProps {
  variant: UpdateVariant;
  form: Form<UpdateFormValues, UpdateFormValues>;
  formScreen: DraftFormScreen;
  latestDate: CalendarDate;
  /** How many photos the defect has. */
  storedPhotoCount: number;
}

function KindChips({ form }: Pick<UpdateFieldsProps, 'form'>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'kind' });
  return (
    <ChipGroup>
      {SELECTABLE_UPDATE_KINDS.map(kind => (
        <Chip
          key={kind}
          role="checkbox"
          label={t(`defects.updates.kinds.${kind}`)}
          isSelected={kind === field.value}
          onPress={() => field.onChange(kind === field.value ? 'NOTE' : kind)}
        />
      ))}
    </ChipGroup>
  );
}

function UpdatePhotoField({
  variant,
  form,
  formScreen,
  storedPhotoCount,
}: UpdateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'photo' });
  const isDefectFull = storedPhotoCount >= MAX_PHOTO_COUNT;
  return (
    <Field
      label={t(`defects.${variant}.photo`)}
      hint={isDefectFull ? t('photos.limitHint', { maxCount: MAX_PHOTO_COUNT }) : undefined}
    >
      <PhotoTiles
        formScreen={formScreen}
        photos={field.value ? [field.value] : []}
        remainingCount={field.value || isDefectFull ? 0 : 1}
        onAdd={photo => field.onChange(photo)}
        renderPhoto={photo => <PhotoThumbnail photo={photo} />}
      />
      {field.value && (
        <Row>
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('defects.updates.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        </Row>
      )}
    </Field>
  );
}

export function UpdateFields(props: UpdateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { variant, form, latestDate } = props;
  const { field, fieldState } = useController({ control: form.control, name: 'writtenAt' });
  return (
    <>
      <Card>
        {variant === 'updates' && <KindChips form={form} />}
        <FormTextField
          form={form}
          name="text"
          multiline
          label={t(`defects.${variant}.text`)}
          placeholder={t(`defects.${variant}.textPlaceholder`)}
          characterLimit={MAX_UPDATE_LENGTH}
          autoFocus={form.formState.defaultValues?.text === ''}
        />
        <UpdatePhotoField {...props} />
      </Card>
      <Card>
        <EqualColumns minColumnWidth={150}>
          <DateField
            label={t(`defects.${variant}.date`)}
            value={field.value}
            onChange={date => field.onChange(date)}
            maximumDate={latestDate}
            error={fieldState.error?.message}
          />
          <FormTextField
            form={form}
            name="authorName"
            label={t('common.name')}
            placeholder={t('inspections.inspectorPlaceholder')}
            autoCapitalize="words"
            returnKeyType="done"
          />
        </EqualColumns>
      </Card>
    </>
  );
}
