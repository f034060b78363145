import { useStores } from './useStores';

/** Returns a function that makes Home show all craft of a vessel. */
export function useShowVessel(): (vesselKey: string) => void {
  const { preferences, homeFilter } = useStores();
  return vesselKey => {
    preferences.setState({ vesselKey });
    homeFilter.setState({ side: null });
  };
}
