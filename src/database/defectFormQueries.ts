import { applyDefectChanges, type DefectDraft } from '../domain/defectChanges';
import {
  getBlankDefectValues,
  getStoredDefectValues,
  type DefectFormValues,
} from '../domain/defectForm';
import { getVesselKey } from '../domain/vessels';
import type { CalendarDate, Craft, Defect, Department } from '../types/entities';
import { listIds } from '../utils/collections';
import { listVesselCraft } from './craftRepository';
import { listDepartments } from './departmentRepository';
import { listDrafts } from './draftRepository';
import { listPhotos } from './photoRepository';
import { getRecord } from './records';
import type { Database } from './schema';

export interface DefectFormIds {
  craftId: string;
  /** Absent for a new defect. */
  defectId?: string;
  /** The draft of a new defect to continue. An existing defect's draft has the defect's id. */
  draftId?: string;
}

export interface DefectFormData {
  craft: Craft;
  /** The other craft of the same vessel. */
  otherCraft: Craft[];
  departments: Department[];
  defect: Defect | null;
  /** The values that changes are measured against: the stored defect, or a blank form. */
  baseValues: DefectFormValues;
  /** `baseValues` with the draft applied. */
  initialValues: DefectFormValues;
  restoredDraftId: string | undefined;
}

export interface DraftOffer {
  draft: DefectDraft;
  /** True if the draft's craft or defect has been deleted. */
  isTargetMissing: boolean;
}

/** Drops the draft's references to rows that have been deleted since it was written. */
function getDraftValues(
  draft: DefectDraft,
  data: Omit<DefectFormData, 'initialValues' | 'restoredDraftId'>,
): DefectFormValues {
  const { title, reportedAt, changes } = draft;
  const startValues = data.defect ? data.baseValues : { ...data.baseValues, title, reportedAt };
  const values = applyDefectChanges(startValues, changes);
  return {
    ...values,
    departmentId: listIds(data.departments).find(id => id === values.departmentId) ?? null,
    otherCraftIds: listIds(data.otherCraft).filter(id => values.otherCraftIds.includes(id)),
  };
}

export async function loadDefectFormData(
  database: Database,
  { craftId, defectId, draftId }: DefectFormIds,
  today: CalendarDate,
): Promise<DefectFormData> {
  const craft = await getRecord(database, 'craft', craftId);
  const vesselCraft = await listVesselCraft(database, getVesselKey(craft));
  const defect = defectId ? await getRecord(database, 'defects', defectId) : null;
  const draft = (await listDrafts(database)).find(({ id }) => id === (draftId ?? defectId));
  const data = {
    craft,
    otherCraft: vesselCraft.filter(({ id }) => id !== craftId),
    departments: await listDepartments(database),
    defect,
    baseValues: defect
      ? getStoredDefectValues(defect, await listPhotos(database, defect.id))
      : getBlankDefectValues(today),
  };
  return {
    ...data,
    restoredDraftId: draft?.id,
    initialValues: draft ? getDraftValues(draft, data) : data.baseValues,
  };
}

async function buildDraftOffer(database: Database, draft: DefectDraft): Promise<DraftOffer> {
  // A merge can move a defect to another id of the same craft.
  const target = draft.defectId
    ? await database
        .selectFrom('defects')
        .select('craftId')
        .where('id', '=', draft.defectId)
        .executeTakeFirst()
    : await database
        .selectFrom('craft')
        .select('id as craftId')
        .where('id', '=', draft.craftId)
        .executeTakeFirst();
  return { draft: { ...draft, ...target }, isTargetMissing: target === undefined };
}

export async function listDraftOffers(database: Database): Promise<DraftOffer[]> {
  return Promise.all((await listDrafts(database)).map(draft => buildDraftOffer(database, draft)));
}
