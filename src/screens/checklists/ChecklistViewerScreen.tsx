import type { ReactNode } from 'react';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getChecklistPath } from '../../services/storage/directories';
import type { ScreenProps } from '../routes';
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
