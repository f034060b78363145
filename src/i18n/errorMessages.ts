import type { ParseKeys } from 'i18next';
import { AppError } from '../domain/errors';
import { t } from './i18n';

interface ErrorMessage {
  title: string;
  hint: string;
}

/** Returns the user's message for any thrown value. */
export function getErrorMessage(error: unknown): ErrorMessage {
  if (!(error instanceof AppError)) {
    return { title: t('errors.UNEXPECTED.title'), hint: t('errors.UNEXPECTED.hint') };
  }
  const { reason, values } = error.options;
  const hintKey = `errors.${error.code}.${reason ? `hint_${reason}` : 'hint'}` as ParseKeys;
  return { title: t(`errors.${error.code}.title`), hint: t(hintKey, { replace: values }) };
}
