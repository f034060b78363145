import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { ScreenContent } from '../../components/layout/ScreenContent';
import type { FormScreen } from '../../hooks/useFormScreen';

interface FormContentProps {
  formScreen: FormScreen;
  /** Runs as a task of `formScreen`. */
  onSubmit(): Promise<void>;
  submitLabel?: string;
  /** Shown beside the submit button. */
  footerAccessory?: ReactNode;
}

/** Scrolls a form's cards above a footer with Save and the error of a failed save. */
export function FormContent({
  formScreen,
  onSubmit,
  submitLabel,
  footerAccessory,
  children,
}: PropsWithChildren<FormContentProps>): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={formScreen.error} />
      <EqualColumns align="center">
        {footerAccessory}
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={formScreen.isPending}
          onPress={() => formScreen.runTask(onSubmit)}
        />
      </EqualColumns>
    </>
  );
  return <ScreenContent footer={footer}>{children}</ScreenContent>;
}
