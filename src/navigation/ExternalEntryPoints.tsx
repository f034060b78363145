import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { showErrorToast } from '../components/feedback/Toast';
import type { ReminderSubject } from '../domain/reminders/reminderTargets';
import { useServices } from '../hooks/useServices';
import { useShowVessel } from '../hooks/useShowVessel';
import type { RouteParams } from '../screens/routes';
import { getFileKind, type FileKind } from '../services/incomingFiles';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { refreshReminderSubject } from '../services/refreshReminderSubject';
import type { IncomingFile, PickedDocument } from '../types/platform';

const VESSEL_ROUTES = {
  INSPECTION: 'InspectionsDue',
  GEAR_EXPIRY: 'GearMatrix',
  DEFECT_DUE: 'AllDefects',
} as const;

/** Pushes, so that a form which is being edited stays beneath the new screen. */
function pushRoute<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

function getFileAction(kind: FileKind, incomingFile: PickedDocument): NavigationAction {
  if (kind === 'CHECKLIST') {
    return pushRoute('ChecklistImport', { incomingFile });
  }
  // Each of these imports keeps its review in one store, so its screen is reused if it is open.
  const routeName = kind === 'BACKUP' ? 'Backup' : 'SpreadsheetImport';
  return CommonActions.navigate(routeName, { incomingFile }, { pop: true });
}

/** Opens the narrowest screen that shows all that a notification is about. */
function getReminderAction({
  kind,
  vesselKey,
  craftId,
  gearItemId,
  defectId,
}: ReminderSubject): NavigationAction {
  if (craftId && defectId) {
    return pushRoute('DefectForm', { craftId, defectId });
  }
  if (craftId && gearItemId) {
    return pushRoute('GearEntryForm', { craftId, gearItemId });
  }
  if (kind && vesselKey !== undefined) {
    return pushRoute(VESSEL_ROUTES[kind], { vesselKey });
  }
  return craftId ? pushRoute('CraftDetail', { craftId }) : StackActions.popToTop();
}

/** Opens incoming files and tapped notifications. Mount it once the main screens can be opened. */
export function ExternalEntryPoints({
  navigation,
}: {
  navigation: NavigationContainerRef<RouteParams>;
}): ReactNode {
  const services = useServices();
  const showVessel = useShowVessel();

  const openFile = useEffectEvent(async (file: IncomingFile) => {
    try {
      const incomingFile = await file.copyToCache();
      navigation.dispatch(getFileAction(await getFileKind(services, incomingFile), incomingFile));
    } catch (error) {
      logUnexpectedError(services.logger, 'openIncomingFile', error);
      showErrorToast(error);
    }
  });

  function openSubject(subject: ReminderSubject): void {
    if (subject.vesselKey !== undefined) {
      showVessel(subject.vesselKey);
    }
    const action = getReminderAction(subject);
    // A second form for one defect would write the same draft as the first.
    const isOpen = navigation
      .getRootState()
      ?.routes.some(
        ({ params }) =>
          subject.defectId && params && Reflect.get(params, 'defectId') === subject.defectId,
      );
    if (!isOpen && (action.type === 'PUSH' || navigation.canGoBack())) {
      navigation.dispatch(action);
    }
  }

  const openReminder = useEffectEvent((subject: ReminderSubject) =>
    refreshReminderSubject(services, subject).then(openSubject, error =>
      logUnexpectedError(services.logger, 'openReminder', error),
    ),
  );

  useEffect(() => services.incomingFiles.subscribe(file => openFile(file)), [services]);
  useEffect(() => services.notificationTaps.subscribe(data => void openReminder(data)), [services]);
  return null;
}
