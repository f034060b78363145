import { listCraft } from '../database/craft/craftRepository';
import { getVesselKey } from '../domain/craft/vessels';
import type { ReminderSubject } from '../domain/reminders/reminderTargets';
import type { AppServices } from './appServices';

/**
 * A notification can stay in the tray while its vessel is renamed or its craft is deleted. Returns
 * `subject` with the current `vesselKey`, or an empty subject if no craft matches it.
 */
export async function refreshReminderSubject(
  { database }: AppServices,
  subject: ReminderSubject,
): Promise<ReminderSubject> {
  const matchingCraft = (await listCraft(database)).find(craft =>
    subject.craftId ? craft.id === subject.craftId : getVesselKey(craft) === subject.vesselKey,
  );
  return matchingCraft ? { ...subject, vesselKey: getVesselKey(matchingCraft) } : {};
}
