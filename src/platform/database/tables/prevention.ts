export const PREVENTION_TABLES: string[] = [];
