export const PROGRAMME_TABLES: string[] = [];
