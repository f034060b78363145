import { union } from 'es-toolkit';
import type { Defect, DefectUpdate, Instant } from '../../types/entities';
import { getFieldStamp, stampFields } from '../records/stamps';
import { MAX_ID_LENGTH } from '../records/valueSchemas';

// A stamp identifies one version of a defect's notes. `notesAncestorStamps` lists the versions that
// a user saw and replaced, so a merge can tell an ordinary edit from two concurrent ones.

const HASH_MODULUS = 2 ** 31 - 1;
const MAX_STAMP_OFFSET_MS = 60_000;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 65_599 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

function getNotesStamp(defect: Defect): Instant {
  return getFieldStamp('defects', defect, 'notes');
}

/**
 * While `now` is behind `previousStamp`, the offset depends on `notes`. With a fixed offset, two
 * devices would give different edits the same stamp.
 */
function getEditStamp(previousStamp: Instant, notes: string, now: Instant): Instant {
  if (now > previousStamp) {
    return now;
  }
  const offsetMs = 1 + (hashText(notes) % MAX_STAMP_OFFSET_MS);
  return new Date(Date.parse(previousStamp) + offsetMs).toISOString();
}

/**
 * Returns `defect`, stamped, after a user replaces its notes at `now`, or `defect` itself if `notes`
 * is unchanged. Every write of the notes of an existing defect must use it.
 */
export function editNotes(defect: Defect, notes: string, now: Instant): Defect {
  if (notes === defect.notes) {
    return defect;
  }
  const previousStamp = getNotesStamp(defect);
  return {
    ...defect,
    ...stampFields('defects', defect, ['notes'], getEditStamp(previousStamp, notes, now)),
    notes,
    notesAncestorStamps: union(defect.notesAncestorStamps, [previousStamp]).sort(),
  };
}

/** Depends only on the version that `defect` holds, so every device builds the same row. */
function buildReplacedNotesUpdate(defect: Defect): DefectUpdate {
  const stamp = getNotesStamp(defect);
  const stampDate = stamp.slice(0, 10);
  // The hash separates texts that share a stamp, as those of a file without stamps can.
  const versionKey = `${Date.parse(stamp)}.${hashText(defect.id + defect.notes)}`;
  return {
    id: `${versionKey}.${defect.id}`.slice(0, MAX_ID_LENGTH),
    defectId: defect.id,
    kind: 'REPLACED_NOTES',
    text: defect.notes,
    authorName: '',
    writtenAt: stampDate > defect.reportedAt ? stampDate : defect.reportedAt,
    photoId: null,
    isVoided: false,
    createdAt: stamp,
    updatedAt: stamp,
    fieldUpdatedAt: {},
  };
}

/** The rows of both devices for one defect, and `row`, the result of merging them. */
interface DefectMatch {
  row: Defect;
  localRows: readonly Defect[];
  incomingRows: readonly Defect[];
}

/** True if `defect` still has the notes that it was created with. */
function hasInitialNotes(defect: Defect): boolean {
  return defect.notesAncestorStamps.length === 0 && getNotesStamp(defect) === defect.createdAt;
}

/**
 * Every later version descends from the initial one, also where `notesAncestorStamps` does not list
 * it, as after an edit in format 1.
 */
function isAncestor(sourceRow: Defect, mergedRow: Defect): boolean {
  const sourceStamp = getNotesStamp(sourceRow);
  return (
    mergedRow.notesAncestorStamps.includes(sourceStamp) ||
    (hasInitialNotes(sourceRow) && getNotesStamp(mergedRow) > sourceStamp)
  );
}

function isTextLost(sourceRow: Defect, mergedRow: Defect): boolean {
  return !mergedRow.notes.includes(sourceRow.notes) && !isAncestor(sourceRow, mergedRow);
}

/** Returns a `REPLACED_NOTES` update for each text that a merge would otherwise lose. */
export function listReplacedNotesUpdates(matches: readonly DefectMatch[]): DefectUpdate[] {
  return matches
    .flatMap(({ row, localRows, incomingRows }) =>
      localRows.concat(incomingRows).filter(sourceRow => isTextLost(sourceRow, row)),
    )
    .map(buildReplacedNotesUpdate);
}
