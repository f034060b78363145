import type { UseQueryResult } from '@tanstack/react-query';
import { listDepartments } from '../database/departmentRepository';
import type { Department } from '../types/entities';
import { useRecordQuery } from './useRecords';

export function useDepartments(): UseQueryResult<Department[]> {
  return useRecordQuery(['departments'], listDepartments);
}
