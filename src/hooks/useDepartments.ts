import type { UseQueryResult } from '@tanstack/react-query';
import {
  listDepartmentUsage,
  moveDepartment,
  saveDepartment,
} from '../database/defects/departmentRepository';
import { deleteRecord } from '../database/records/records';
import type { DepartmentUsage } from '../domain/defects/defectViews';
import { createWriteHook, useRecordQuery, useWriteMutation } from './useRecords';

const MUTATION_OPTIONS = { affectsReminders: false };

export function useDepartments(): UseQueryResult<DepartmentUsage[]> {
  return useRecordQuery(['departments'], listDepartmentUsage);
}

export const useSaveDepartment = createWriteHook(saveDepartment, MUTATION_OPTIONS);
export const useMoveDepartment = createWriteHook(moveDepartment, MUTATION_OPTIONS);

/** The foreign key clears the department from its defects without stamping them. */
export function useDeleteDepartment(): (departmentId: string) => Promise<void> {
  return useWriteMutation(
    (context, departmentId) => deleteRecord(context, 'departments', departmentId),
    MUTATION_OPTIONS,
  );
}
