export const unique = <T>(items: Iterable<T>) => [...new Set(items)];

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
