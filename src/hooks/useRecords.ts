import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getRecord } from '../database/records/records';
import { runWrite, type WriteContext } from '../database/records/runWrite';
import type { Database } from '../database/schema';
import type { AppServices } from '../services/appServices';
import type { RecordTableName, RecordTables } from '../types/entities';
import { useReminders } from './useReminders';
import { useServices } from './useServices';

const RECORDS_KEY = 'records';

interface MutationOptions {
  /** Defaults to true. */
  affectsReminders?: boolean;
}

/** Reads from the database, and again after every mutation. `queryKey` holds each input of `load`. */
export function useRecordQuery<Data>(
  queryKey: readonly unknown[],
  load: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, ...queryKey],
    queryFn: () => load(database),
    placeholderData: keepPreviousData,
  });
}

export function useRecord<Table extends RecordTableName>(
  tableName: Table,
  id: string,
): UseQueryResult<RecordTables[Table]> {
  return useRecordQuery([tableName, id], database => getRecord(database, tableName, id));
}

/** Returns a function that calls the service `mutate` and then refreshes every record query. */
export function useServiceMutation<Args extends unknown[], Result>(
  mutate: (services: AppServices, ...args: Args) => Promise<Result>,
  { affectsReminders = true }: MutationOptions = {},
): (...args: Args) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { rebuildAfterWrite } = useReminders();

  /** Cancels first, because invalidation alone would keep the result of a first fetch in progress. */
  async function refreshQueries(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: [RECORDS_KEY] });
    await queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
  }

  return async (...args) => {
    const result = await mutate(services, ...args);
    // Not awaited: a form closes as soon as its transaction has committed.
    void refreshQueries();
    if (affectsReminders) {
      rebuildAfterWrite();
    }
    return result;
  };
}

/** Like `useServiceMutation`, for a repository function that runs in one transaction. */
export function useWriteMutation<Args extends unknown[], Result>(
  write: (context: WriteContext, ...args: Args) => Promise<Result>,
  options?: MutationOptions,
): (...args: Args) => Promise<Result> {
  return useServiceMutation(
    (services, ...args: Args) => runWrite(services, context => write(context, ...args)),
    options,
  );
}

/** Returns a hook that binds the repository function `write` with `useWriteMutation`. */
export function createWriteHook<Args extends unknown[], Result>(
  write: (context: WriteContext, ...args: Args) => Promise<Result>,
  options?: MutationOptions,
): () => (...args: Args) => Promise<Result> {
  return function useWrite() {
    return useWriteMutation(write, options);
  };
}
