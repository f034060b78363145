import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ProgressView } from '../../components/feedback/ProgressView';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import {
  openSpreadsheet,
  pickSpreadsheet,
  type OpenedSpreadsheet,
} from '../../services/spreadsheets/importSpreadsheet';
import type { PickedDocument } from '../../types/platform';
import type { ScreenProps } from '../routes';
import { MappingForm } from './components/MappingForm';

export function SpreadsheetImportScreen({
  navigation,
  route,
}: ScreenProps<'SpreadsheetImport'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { spreadsheetImport } = useStores();
  const [spreadsheet, setSpreadsheet] = useState<OpenedSpreadsheet | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [readFraction, setReadFraction] = useState<number>();
  const { runTask } = useAction(setError);
  const { incomingFile } = route.params;

  /** Without `knownFile` it opens the picker, and closes the screen if the user cancels that. */
  function loadFile(knownFile?: PickedDocument): void {
    void runTask(async () => {
      setError(null);
      setSpreadsheet(null);
      setReadFraction(undefined);
      const file = knownFile ?? (await pickSpreadsheet(services));
      if (file) {
        setSpreadsheet(await openSpreadsheet(services, file, setReadFraction));
      } else if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  const loadFirstFile = useEffectEvent(loadFile);
  useEffect(() => loadFirstFile(incomingFile), [incomingFile]);
  useEffect(
    () => () => spreadsheetImport.setState(spreadsheetImport.getInitialState()),
    [spreadsheetImport],
  );

  function renderContent(): ReactNode {
    if (error) {
      return (
        <ErrorState error={error}>
          <Button label={t('spreadsheets.chooseOtherFile')} onPress={() => loadFile()} />
        </ErrorState>
      );
    }
    return spreadsheet ? (
      <MappingForm spreadsheet={spreadsheet} />
    ) : (
      <ProgressView
        title={t('spreadsheets.steps.READING')}
        detail={
          readFraction === undefined
            ? undefined
            : t('spreadsheets.readProgress', { percent: Math.round(readFraction * 100) })
        }
        fraction={readFraction}
      />
    );
  }

  return (
    <Screen title={t('spreadsheets.import')} backIcon="close">
      {renderContent()}
    </Screen>
  );
}
