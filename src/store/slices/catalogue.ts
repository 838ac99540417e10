import type { Catalogue, CatalogueMeta } from '@/types/catalogue';

import { api } from '../api';
import type { AppThunk } from '../types';

export const { useCatalogueQuery, useCatalogueMetaQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    catalogue: build.query<Catalogue, void>({
      query: () => ({ read: ({ catalogue }) => catalogue() }),
      providesTags: ['Catalogue'],
      structuralSharing: false,
    }),
    catalogueMeta: build.query<CatalogueMeta, void>({
      query: () => ({ read: ({ catalogueMeta }) => catalogueMeta() }),
      providesTags: ['Catalogue'],
    }),
  }),
});

/** Rejects when the download fails, and the catalogue in use stays. */
export const refreshCatalogue =
  (): AppThunk =>
  async (dispatch, _, { updateCatalogue, now }) => {
    await updateCatalogue(now());
    dispatch(api.util.invalidateTags(['Catalogue']));
  };
