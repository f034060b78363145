import { getVesselKey } from '../../domain/craft/vessels';
import { applyDefectChanges, type DefectDraft } from '../../domain/defects/defectChanges';
import {
  getBlankDefectValues,
  getStoredDefectValues,
  toFormPhoto,
  type DefectFormValues,
} from '../../domain/defects/defectForm';
import type {
  DefectFormData,
  DefectFormParams,
  RecoverableDraft,
  UpdateFormData,
} from '../../domain/defects/defectViews';
import { listRowIds } from '../../domain/records/recordSets';
import type { AliasedRecord, CalendarDate, Craft } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listCraft, listVesselCraft } from '../craft/craftRepository';
import { listPhotos } from '../photos/photoRepository';
import { getRecord } from '../records/records';
import type { Database } from '../schema';
import { listDepartments } from './departmentRepository';
import { findDraft, listDrafts } from './draftRepository';
import { listDefectUpdates } from './updateQueries';

/** An id in a draft becomes an alias when a merge joins its row with another. */
function findByIdOrAlias<Row extends AliasedRecord>(
  rows: readonly Row[],
  id: string | null,
): Row | undefined {
  return rows.find(row => listRowIds(row).some(rowId => rowId === id));
}

/** Drops the draft's references to rows that have been deleted since it was written. */
function getDraftValues(
  draft: DefectDraft,
  data: Omit<DefectFormData, 'initialValues' | 'restoredDraftId'>,
): DefectFormValues {
  const { title, reportedAt, update, changes } = draft;
  const startValues = data.defect
    ? data.baseValues
    : { ...data.baseValues, title, reportedAt, notes: update?.text ?? '' };
  const values = applyDefectChanges(startValues, changes);
  const otherCraft = data.otherCraft.filter(craft =>
    listRowIds(craft).some(id => values.otherCraftIds.includes(id)),
  );
  return {
    ...values,
    departmentId: findByIdOrAlias(data.departments, values.departmentId)?.id ?? null,
    isOnOtherCraft: otherCraft.length > 0,
    otherCraftIds: listIds(otherCraft),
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
  const checkItems = await database.selectFrom('checkItems').selectAll().execute();
  return findByIdOrAlias(checkItems, checkItemId)?.id ?? null;
}

export async function loadDefectFormData(
  database: Database,
  { craftId, defectId, draftId, title = '', checkItemId }: DefectFormParams,
  today: CalendarDate,
): Promise<DefectFormData> {
  const defect = defectId ? await getRecord(database, 'defects', defectId) : null;
  const craft = await getRecord(database, 'craft', defect?.craftId ?? craftId);
  const vesselCraft = await listVesselCraft(database, getVesselKey(craft));
  const draft = await findDraft(database, draftId ?? defectId);
  const data = {
    craft,
    otherCraft: vesselCraft.filter(({ id }) => id !== craft.id),
    departments: await listDepartments(database),
    defect,
    updates: defect ? await listDefectUpdates(database, defect.id) : [],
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

export async function loadUpdateFormData(
  database: Database,
  defectId: string,
  draftId: string,
): Promise<UpdateFormData> {
  const defect = await getRecord(database, 'defects', defectId);
  return {
    defect,
    craft: await getRecord(database, 'craft', defect.craftId),
    updates: await listDefectUpdates(database, defectId),
    photos: (await listPhotos(database, defectId)).map(toFormPhoto),
    draftValues: (await findDraft(database, draftId))?.update,
  };
}

async function findDraftCraft(
  database: Database,
  { craftId, defectId }: DefectDraft,
): Promise<Craft | undefined> {
  const craftList = await listCraft(database);
  if (defectId === null) {
    return findByIdOrAlias(craftList, craftId);
  }
  // The defect can have moved to another craft.
  const defect = await database
    .selectFrom('defects')
    .select('craftId')
    .where('id', '=', defectId)
    .executeTakeFirst();
  return craftList.find(({ id }) => id === defect?.craftId);
}

export async function listRecoverableDrafts(database: Database): Promise<RecoverableDraft[]> {
  return Promise.all(
    (await listDrafts(database)).map(async draft => ({
      draft,
      craft: (await findDraftCraft(database, draft)) ?? null,
    })),
  );
}
