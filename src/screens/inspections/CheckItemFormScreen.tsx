import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { ChoiceChips } from '../../components/controls/ChoiceChips';
import { QueryView } from '../../components/feedback/QueryView';
import { Field } from '../../components/forms/Field';
import { FormSwitchRow, FormTextField } from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import {
  buildCheckItemSchema,
  MAX_CHECK_NAME_LENGTH,
  type CheckItemInput,
} from '../../domain/inspections/checkItems';
import { useCheckItems, useSaveCheckItem, type CheckItemData } from '../../hooks/useCheckItems';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getKindLabel } from '../../i18n/inspectionText';
import { CRAFT_TYPES, INSPECTION_KINDS } from '../../types/entities';
import { toggleItem } from '../../utils/collections';
import type { RouteParams, ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';

function CheckItemForm({
  checkItems,
  craftList,
  kind,
  checkItemId,
}: CheckItemData & RouteParams['CheckItemForm']): ReactNode {
  const { t } = useTranslation();
  const check = checkItems.find(({ id }) => id === checkItemId);
  const form = useSchemaForm(buildCheckItemSchema(checkItems, checkItemId), {
    name: check?.name ?? '',
    inspectionKind: kind,
    craftTypes: check?.craftTypes ?? [...CRAFT_TYPES],
    isEnabled: check?.isEnabled ?? true,
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'inspectionKind' });
  const { field: typesField, fieldState: typesState } = useController({
    control,
    name: 'craftTypes',
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const saveCheckItem = useSaveCheckItem();

  async function saveAndClose(input: CheckItemInput): Promise<void> {
    await saveCheckItem(checkItemId, input);
    formScreen.closeScreen(t('common.saved', { name: input.name }));
  }

  return (
    <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveAndClose)}>
      <Card>
        <FormTextField
          form={form}
          name="name"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('inspections.checks.name')}
          placeholder={t('inspections.checks.namePlaceholder')}
          characterLimit={MAX_CHECK_NAME_LENGTH}
          autoFocus={!check}
        />
        <Field label={t('inspections.form.kinds')}>
          <ChoiceChips
            options={INSPECTION_KINDS}
            value={kindField.value}
            getLabel={option => getKindLabel(option, craftList)}
            onChange={option => kindField.onChange(option)}
          />
        </Field>
        <Field label={t('inspections.checks.types')} error={typesState.error?.message}>
          <ChipGroup>
            {CRAFT_TYPES.map(type => (
              <Chip
                key={type}
                role="checkbox"
                label={t(`craft.types.${type}`)}
                isSelected={typesField.value.includes(type)}
                onPress={() => typesField.onChange(toggleItem(typesField.value, type))}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
      <ListCard>
        <FormSwitchRow
          form={form}
          name="isEnabled"
          icon="format-list-checks"
          title={t('inspections.checks.enabled')}
        />
      </ListCard>
    </FormContent>
  );
}

export function CheckItemFormScreen({
  route: { params },
}: ScreenProps<'CheckItemForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(params.checkItemId ? 'inspections.checks.edit' : 'inspections.checks.add')}
      backIcon="close"
    >
      <QueryView query={useCheckItems()}>
        {data => <CheckItemForm {...data} {...params} />}
      </QueryView>
    </Screen>
  );
}
