import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppServices } from '../services/appServices';
import { startAppServices } from '../services/startAppServices';
import { loadStores, type Stores } from '../store/stores';
import type { PlatformServices } from '../types/platform';

export interface StartupResult {
  services: AppServices;
  stores: Stores;
}

/** Loads everything that the first screen needs. Any later query can call `onDatabaseDamaged`. */
export function useStartup(
  platform: PlatformServices,
  onDatabaseDamaged: () => void,
): UseQueryResult<StartupResult> {
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const [services, stores] = await Promise.all([
        startAppServices(platform, onDatabaseDamaged),
        loadStores(platform),
      ]);
      return { services, stores };
    },
    structuralSharing: false,
  });
}
