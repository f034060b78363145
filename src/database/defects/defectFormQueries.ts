import { getVesselKey } from '../../domain/craft/vessels';
import { applyDefectChanges, type DefectDraft } from '../../domain/defects/defectChanges';
import {
  getBlankDefectValues,
  getStoredDefectValues,
  type DefectFormValues,
} from '../../domain/defects/defectForm';
import type {
  DefectFormData,
  DefectFormParams,
  RecoverableDraft,
} from '../../domain/defects/defectViews';
import type { CalendarDate } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listVesselCraft } from '../craft/craftRepository';
import { listPhotos } from '../photos/photoRepository';
import { getRecord } from '../records/records';
import type { Database } from '../schema';
import { listDepartments } from './departmentRepository';
import { listDrafts } from './draftRepository';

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

/** Returns null if the check has been deleted. */
async function findCheckItemId(
  database: Database,
  checkItemId?: string | null,
): Promise<string | null> {
  if (!checkItemId) {
    return null;
  }
  const checkItems = await database.selectFrom('checkItems').select(['id', 'aliasIds']).execute();
  return checkItems.find(({ id, aliasIds }) => [id, ...aliasIds].includes(checkItemId))?.id ?? null;
}

export async function loadDefectFormData(
  database: Database,
  { craftId, defectId, draftId, title = '', checkItemId }: DefectFormParams,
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
      : { ...getBlankDefectValues(today), title },
    checkItemId: await findCheckItemId(database, draft?.checkItemId ?? checkItemId),
  };
  return {
    ...data,
    restoredDraftId: draft?.id,
    initialValues: draft ? getDraftValues(draft, data) : data.baseValues,
  };
}

async function buildRecoverableDraft(
  database: Database,
  draft: DefectDraft,
): Promise<RecoverableDraft> {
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

export async function listRecoverableDrafts(database: Database): Promise<RecoverableDraft[]> {
  return Promise.all(
    (await listDrafts(database)).map(draft => buildRecoverableDraft(database, draft)),
  );
}
