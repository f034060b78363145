import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Form } from '../components/forms/FormFields';
import type { ValidationMessage } from '../domain/text/validation';
import { t } from '../i18n/i18n';

function translateIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'custom') {
    return undefined;
  }
  const { messageKey, values } = issue.params as ValidationMessage;
  return t(messageKey, { replace: values });
}

/** Creates a form that `schema` validates, with the messages of `attachMessage`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): Form<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
