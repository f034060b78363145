import { z } from 'zod';
import { DEFECT_UPDATE_KINDS, type CalendarDate, type Defect } from '../../types/entities';
import { inspectorNameSchema } from '../inspections/inspectionForm';
import type { FormPhoto } from '../photos/formPhotos';
import { attachMessage, buildPastDateSchema, buildTextSchema } from '../text/validation';
import { formatDate } from '../time/dates';
import type { LocalDay } from '../time/localTime';
import { getCompletedDate } from './defectAge';
import { findCloseOut, type UpdateLine, type UpdateRow } from './defectUpdates';

export const MAX_UPDATE_LENGTH = 1000;

/** The kinds that a user can give an update in place of `NOTE`. */
export const SELECTABLE_UPDATE_KINDS = ['SPARE_ORDERED', 'TEMPORARY_REPAIR'] as const;

/** The input for an update. With the kind `COMPLETED`, it is the defect's close-out. */
export interface UpdateFormValues extends UpdateLine {
  photo: FormPhoto | null;
}

/** Both dates are inclusive. */
export interface UpdateDateRange {
  earliestDate: CalendarDate;
  latestDate: CalendarDate;
}

export function buildUpdateFormSchema({
  earliestDate,
  latestDate,
}: UpdateDateRange): z.ZodType<UpdateFormValues, UpdateFormValues> {
  return z
    .object({
      kind: z.enum(DEFECT_UPDATE_KINDS),
      text: buildTextSchema(MAX_UPDATE_LENGTH),
      authorName: inspectorNameSchema,
      writtenAt: buildPastDateSchema(latestDate).refine(
        date => date >= earliestDate,
        attachMessage('defects.updates.dateTooEarly', { date: formatDate(earliestDate) }),
      ),
      photo: z.custom<FormPhoto | null>(),
    })
    .refine(({ kind, text, photo }) => kind !== 'NOTE' || text !== '' || photo !== null, {
      path: ['text'],
      ...attachMessage('defects.updates.textRequired'),
    });
}

/**
 * An update cannot precede the defect, nor a close-out the last reopening. The range always includes
 * `initialDate` and today, because another device's date can be ahead of this one's.
 */
export function getUpdateDateRange(
  { reportedAt }: Defect,
  updates: readonly UpdateLine[],
  { kind, writtenAt: initialDate }: UpdateLine,
  today: CalendarDate,
): UpdateDateRange {
  const reopening = updates.filter(update => update.kind === 'REOPENED').at(-1);
  const startDate = kind === 'COMPLETED' && reopening ? reopening.writtenAt : reportedAt;
  return {
    earliestDate: startDate < initialDate ? startDate : initialDate,
    latestDate: today > initialDate ? today : initialDate,
  };
}

export function getBlankUpdateValues(authorName: string, today: CalendarDate): UpdateFormValues {
  return { kind: 'NOTE', text: '', authorName, writtenAt: today, photo: null };
}

/** Returns the stored close-out of `defect`. `authorName` stands in for a missing name. */
export function getCloseOutValues(
  { defect, updates, photos }: { defect: Defect; updates: UpdateRow[]; photos: FormPhoto[] },
  authorName: string,
  { today, timeZone }: LocalDay,
): UpdateFormValues {
  const closeOut = findCloseOut(updates);
  return {
    kind: 'COMPLETED',
    text: closeOut?.text ?? '',
    authorName: closeOut?.authorName || authorName,
    writtenAt: getCompletedDate(defect, timeZone) ?? today,
    photo: photos.find(({ id }) => id === closeOut?.photoId) ?? null,
  };
}
