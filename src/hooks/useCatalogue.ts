import { useCatalogueQuery } from '@/store/slices/catalogue';

const RETRY_MS = 3000;

/** The catalogue in use, or undefined while it loads. It is loaded once, on first need. */
export function useCatalogue() {
  const { data, isError } = useCatalogueQuery();
  // In a browser it is fetched, and the network may be away for a while.
  useCatalogueQuery(undefined, { pollingInterval: isError ? RETRY_MS : 0 });
  return data;
}
