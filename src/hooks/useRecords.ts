import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getRecord } from '../database/records';
import { runWrite, type WriteContext } from '../database/runWrite';
import type { Database } from '../database/schema';
import type { AppServices } from '../services/appServices';
import type { RecordTableName, RecordTables } from '../types/entities';
import { useServices } from './useServices';

const RECORDS_KEY = 'records';

/** The key of the mutations after which reminders are rebuilt. */
export const REMINDER_MUTATION_KEY = ['affectsReminders'];

/** The type of `Write` once a mutation hook has bound its first parameter. */
export type Mutation<Write> = Write extends (context: never, ...args: infer Args) => infer Result
  ? (...args: Args) => Result
  : never;

interface MutationOptions {
  /** Defaults to true. */
  affectsReminders?: boolean;
}

/** Cancels first, because invalidation alone would keep the result of a first fetch in progress. */
export async function refreshQueries(queryClient: QueryClient, keyPrefix: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [keyPrefix] });
  await queryClient.invalidateQueries({ queryKey: [keyPrefix] });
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
  const { mutateAsync } = useMutation({
    mutationKey: affectsReminders ? REMINDER_MUTATION_KEY : undefined,
    mutationFn: (args: Args) => mutate(services, ...args),
    onSuccess: () => {
      // Not awaited: a form closes as soon as its transaction has committed.
      void refreshQueries(queryClient, RECORDS_KEY);
    },
  });
  return (...args) => mutateAsync(args);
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
