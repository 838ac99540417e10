import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { MESSAGES } from '@/constants/messages';
import { messageOf } from '@/utils/errors';

import type { Extra } from './types';

interface Reading {
  read(extra: Extra): Promise<unknown>;
  /** What the person is told if it fails. */
  failure?: string;
}

const baseQuery: BaseQueryFn<Reading, unknown, { message: string }> = (
  { read, failure = MESSAGES.readFailed },
  { extra }
) =>
  read(extra as Extra).then(
    (data) => ({ data }),
    (cause: unknown) => ({ error: { message: messageOf(cause, failure) } })
  );

/** What screens read on demand. Each slice injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Stored', 'Catalogue'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

type Builder = Parameters<Parameters<typeof api.injectEndpoints>[0]['endpoints']>[0];

/** An endpoint that reads the database, and reads again after each write to it. */
export const storedQuery = <Result, Arg = void>(
  build: Builder,
  read: (extra: Extra, arg: Arg) => Promise<Result>
) =>
  build.query<Result, Arg>({
    query: (arg: Arg) => ({ read: (extra: Extra) => read(extra, arg) }),
    providesTags: ['Stored'],
  });
