import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormFields';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Card } from '../../components/layout/Card';
import { useFormScreen, type FormScreen } from '../../hooks/useFormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormContent } from './FormContent';

interface SingleFieldFormProps<Value> extends Pick<TextFieldProps, 'label' | 'hint' | 'inputMode'> {
  schema: z.ZodType<Value, string>;
  initialText: string;
  /** The form stays open and unsaved if this resolves with false. */
  confirmSave?(value: Value): Promise<boolean>;
  onSave(value: Value): Promise<void>;
  /** Renders further actions below the field. */
  renderActions?(formScreen: FormScreen): ReactNode;
}

/** A form that edits one name or number, and closes after saving it. */
export function SingleFieldForm<Value>({
  schema,
  initialText,
  confirmSave,
  onSave,
  renderActions,
  ...fieldProps
}: SingleFieldFormProps<Value>): ReactNode {
  const formSchema: z.ZodType<{ value: Value }, { value: string }> = z.object({ value: schema });
  const form = useSchemaForm(formSchema, { value: initialText });
  const formScreen = useFormScreen(form.formState.isDirty);
  const submitForm = form.handleSubmit(async ({ value }) => {
    if (confirmSave && !(await confirmSave(value))) {
      return;
    }
    await onSave(value);
    formScreen.closeScreen();
  });

  return (
    <FormContent formScreen={formScreen} onSubmit={submitForm}>
      <Card>
        <FormTextField
          form={form}
          name="value"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => formScreen.runTask(submitForm)}
          {...fieldProps}
        />
      </Card>
      {renderActions?.(formScreen)}
    </FormContent>
  );
}
