import type { UseQueryResult } from '@tanstack/react-query';
import {
  listDepartmentUsage,
  moveDepartment,
  saveDepartment,
  type DepartmentUsage,
} from '../database/departmentRepository';
import { deleteRecord } from '../database/records';
import { useRecordQuery, useWriteMutation, type Mutation } from './useRecords';

const MUTATION_OPTIONS = { affectsReminders: false };

export function useDepartments(): UseQueryResult<DepartmentUsage[]> {
  return useRecordQuery(['departments'], listDepartmentUsage);
}

export function useSaveDepartment(): Mutation<typeof saveDepartment> {
  return useWriteMutation(saveDepartment, MUTATION_OPTIONS);
}

export function useMoveDepartment(): Mutation<typeof moveDepartment> {
  return useWriteMutation(moveDepartment, MUTATION_OPTIONS);
}

/** The foreign key clears the department from its defects without stamping them. */
export function useDeleteDepartment(): (departmentId: string) => Promise<void> {
  return useWriteMutation(
    (context, departmentId) => deleteRecord(context, 'departments', departmentId),
    MUTATION_OPTIONS,
  );
}
