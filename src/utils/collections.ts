export const unique = <T>(items: Iterable<T>) => [...new Set(items)];

/** One item for each key: the last, in the place of the first. */
export const uniqueBy = <T>(items: readonly T[], keyOf: (item: T) => unknown) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** `Object.keys` for a table whose keys are all known. */
export const keysOf = <K extends string>(table: Partial<Record<K, unknown>>) =>
  Object.keys(table) as K[];

export const toggled = <T>(items: readonly T[], item: T) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const sum = (values: readonly number[]) =>
  values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export const toTenths = (value: number) => Math.round(value * 10) / 10;

export const lastOf = <T>(items: readonly T[]) => items[items.length - 1];

/** The groups, in the order of their first items. */
export function groupBy<T>(items: readonly T[], keyOf: (item: T) => unknown) {
  const groups = new Map<unknown, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) {
      group.push(item);
    } else {
      groups.set(keyOf(item), [item]);
    }
  }
  return [...groups.values()];
}

/** For a table whose keys are all optional. */
export const pickBy = <T extends object>(
  table: T,
  keep: (key: keyof T, value: Required<T>[keyof T]) => boolean
) =>
  Object.fromEntries(
    Object.entries(table).filter(([key, value]) => keep(key as keyof T, value))
  ) as T;
