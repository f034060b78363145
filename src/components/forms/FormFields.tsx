import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { SwitchRow } from '../controls/ToggleRows';
import { CraftSelector } from '../craft/CraftSelector';
import { TextField, type TextFieldProps } from './TextField';

// Each field subscribes to its own value, so typing does not re-render the form around it.

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

interface BoundFieldProps<Values extends FieldValues, Output, Value> {
  form: Form<Values, Output>;
  name: FieldPathByValue<Values, Value>;
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output, string>, Omit<TextFieldProps, 'counter' | 'error'> {
  /** Shows a character count. Longer text is refused by the schema and never truncated. */
  characterLimit?: number;
  /** The field that the keyboard's Next key moves to. */
  nextName?: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  characterLimit,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const nextKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      counter={characterLimit && value ? `${value.length} / ${characterLimit}` : undefined}
      {...nextKeyProps}
      {...props}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  // `returnKeyType` gives the iOS number pad a Done button, which it otherwise lacks.
  return (
    <FormTextField
      inputMode="numeric"
      returnKeyType={props.nextName ? 'next' : 'done'}
      selectTextOnFocus
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundFieldProps<Values, Output, boolean> &
  Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormCraftSelector<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundFieldProps<Values, Output, string[]> &
  Pick<ComponentProps<typeof CraftSelector>, 'title' | 'craftList'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <CraftSelector
      selectedIds={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
