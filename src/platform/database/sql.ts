import { z } from 'zod';

import type { SqlValue, Statement } from './types';

function toColumn(value: unknown): SqlValue {
  if (value === undefined || value === null) {
    return null;
  }
  if (typeof value === 'object') {
    return JSON.stringify(value);
  }
  return typeof value === 'string' ? value : Number(value);
}

/** Saves a record under its `id`, keeping its place in the table. Lists and maps become JSON. */
export function upsert(table: string, record: { id: string }): Statement {
  const columns = Object.keys(record);
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns
      .map(() => '?')
      .join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns
       .map((name) => `${name} = excluded.${name}`)
       .join(', ')}`,
    Object.values(record).map(toColumn),
  ];
}

/** Reads a column that `upsert` wrote as JSON. */
export const jsonColumn = <T>(schema: z.ZodType<T>) =>
  z.string().transform((text) => schema.parse(JSON.parse(text)));
