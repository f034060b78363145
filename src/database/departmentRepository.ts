import type { Department } from '../types/entities';
import type { Database } from './schema';

export function listDepartments(database: Database): Promise<Department[]> {
  return database
    .selectFrom('departments')
    .selectAll()
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}
