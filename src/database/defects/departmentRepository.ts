import type { DepartmentUsage } from '../../domain/defects/defectViews';
import type { Department } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createRecords, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

export function listDepartments(database: Database): Promise<Department[]> {
  return database
    .selectFrom('departments')
    .selectAll()
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

export async function listDepartmentUsage(database: Database): Promise<DepartmentUsage[]> {
  const counts = await database
    .selectFrom('defects')
    .select(({ fn }) => ['departmentId', fn.countAll<number>().as('defectCount')])
    .groupBy('departmentId')
    .execute();
  return (await listDepartments(database)).map(department => ({
    ...department,
    defectCount:
      counts.find(({ departmentId }) => departmentId === department.id)?.defectCount ?? 0,
  }));
}

/** Renames `departmentId`, or adds a department at the end of the list if it is undefined. */
export async function saveDepartment(
  context: WriteContext,
  departmentId: string | undefined,
  name: string,
): Promise<void> {
  if (departmentId) {
    await updateRecord(context, 'departments', departmentId, { name });
  } else {
    const lastSortOrder = (await listDepartments(context.transaction)).at(-1)?.sortOrder ?? -1;
    await createRecords(context, 'departments', [{ name, sortOrder: lastSortOrder + 1 }]);
  }
}

export async function moveDepartment(
  context: WriteContext,
  departmentId: string,
  targetIndex: number,
): Promise<void> {
  const departments = await listDepartments(context.transaction);
  const orderedIds = listIds(departments).filter(id => id !== departmentId);
  orderedIds.splice(targetIndex, 0, departmentId);
  for (const [sortOrder, id] of orderedIds.entries()) {
    await updateRecord(context, 'departments', id, { sortOrder });
  }
}
