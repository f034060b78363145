import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getChecklistPath } from '../../services/directories';
import type { ScreenProps } from '../../types/routes';
import { PdfViewer } from '../shared/PdfViewer';

export function ChecklistViewerScreen({ route }: ScreenProps<'ChecklistViewer'>): ReactNode {
  const { fileSystem } = useServices();
  const query = useRecord('checklistDocs', route.params.checklistId);
  return (
    <Screen title={query.data?.displayName}>
      <QueryView query={query}>
        {({ fileName, sizeBytes }) => (
          <PdfViewer path={getChecklistPath(fileSystem, fileName)} sizeBytes={sizeBytes} />
        )}
      </QueryView>
    </Screen>
  );
}
