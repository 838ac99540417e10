import type { Catalogue, CatalogueMeta } from '@/types/catalogue';

import type { AppThunk } from '../types';

export const fetchCatalogue =
  (): AppThunk<Catalogue> =>
  (_, __, { catalogue }) =>
    catalogue();

export const fetchCatalogueMeta =
  (): AppThunk<CatalogueMeta> =>
  (_, __, { catalogueMeta }) =>
    catalogueMeta();

/** Rejects when the download fails, and the catalogue in use stays. */
export const refreshCatalogue =
  (): AppThunk =>
  (_, __, { updateCatalogue, now }) =>
    updateCatalogue(now());
