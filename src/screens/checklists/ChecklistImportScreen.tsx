import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Placeholder } from '../../components/feedback/Placeholder';
import { showSuccessToast } from '../../components/feedback/Toast';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { getChecklistBaseName } from '../../domain/checklists/checklistNames';
import { AppError } from '../../domain/errors';
import { useChecklistFile, useStoreChecklist } from '../../hooks/useChecklists';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useServices } from '../../hooks/useServices';
import type { RouteParams, ScreenProps } from '../routes';

/** The file is stored only once the viewer has opened it. A hidden viewer can crash Android. */
function ChecklistImport({ incomingFile, isRequested }: RouteParams['ChecklistImport']): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { PdfView } = useServices();
  const fileQuery = useChecklistFile(incomingFile);
  const storeChecklist = useStoreChecklist();
  const formScreen = useFormScreen(false);
  const [step, setStep] = useState<'OPENING' | 'OPEN' | 'STORED'>('OPENING');
  const [viewerError, setViewerError] = useState<AppError | null>(null);
  const hasOpenedRef = useRef(false);

  function importFile(): Promise<void> {
    return formScreen.runTask(async () => {
      showSuccessToast(t('checklists.imported', { name: await storeChecklist(incomingFile) }));
      setStep('STORED');
    });
  }

  function handlePageChange(): void {
    if (hasOpenedRef.current) {
      return;
    }
    hasOpenedRef.current = true;
    setStep('OPEN');
    if (isRequested) {
      void importFile();
    }
  }

  const error = fileQuery.error ?? viewerError;
  if (error) {
    return (
      <ErrorState error={error}>
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </ErrorState>
    );
  }
  if (!fileQuery.data) {
    return <Placeholder />;
  }
  return (
    <>
      <Column isFlexible>
        <PdfView
          path={incomingFile.path}
          onPageChange={handlePageChange}
          onError={() =>
            setViewerError(
              new AppError(
                'PDF_UNREADABLE',
                `PdfView cannot open the file: sizeBytes=${incomingFile.sizeBytes}`,
              ),
            )
          }
        />
      </Column>
      <ScreenFooter>
        <ErrorNotice error={formScreen.error} />
        {step === 'STORED' ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <Button
            icon="tray-arrow-down"
            label={t('checklists.importTitle')}
            isBusy={step === 'OPENING' || formScreen.isPending}
            onPress={importFile}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export function ChecklistImportScreen({ route }: ScreenProps<'ChecklistImport'>): ReactNode {
  const { t } = useTranslation();
  const title = getChecklistBaseName(route.params.incomingFile.name) || t('checklists.defaultName');
  return (
    <Screen title={title} backIcon="close">
      <ChecklistImport {...route.params} />
    </Screen>
  );
}
