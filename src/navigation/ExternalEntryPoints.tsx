import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { showErrorToast } from '../components/feedback/Toast';
import type { ReminderSubject } from '../domain/reminders/reminderTargets';
import { logUnexpectedError } from '../hooks/queryClient';
import { useServices } from '../hooks/useServices';
import { useShowVessel } from '../hooks/useShowVessel';
import type { RouteParams } from '../screens/routes';
import { getFileKind } from '../services/incomingFiles';
import type { IncomingFile } from '../types/platform';

const FILE_ROUTES = {
  CHECKLIST: 'ChecklistImport',
  SPREADSHEET: 'SpreadsheetImport',
} as const;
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
      const kind = await getFileKind(services, incomingFile);
      // One import is reviewed at a time, so an open Backup screen is reused.
      navigation.dispatch(
        kind === 'BACKUP'
          ? CommonActions.navigate('Backup', { incomingFile }, { pop: true })
          : pushRoute(FILE_ROUTES[kind], { incomingFile }),
      );
    } catch (error) {
      logUnexpectedError(services.logger, 'openIncomingFile', error);
      showErrorToast(error);
    }
  });

  const openReminder = useEffectEvent((subject: ReminderSubject) => {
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
  });

  useEffect(() => services.incomingFiles.subscribe(file => openFile(file)), [services]);
  useEffect(() => services.notificationTaps.subscribe(data => openReminder(data)), [services]);
  return null;
}
