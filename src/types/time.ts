import { z } from 'zod';

/**
 * An instant, written in the local time at which the person lived it:
 * "2027-01-09T00:30:00.000-05:00". Travel never moves it to another day.
 */
export const stampSchema = z.iso.datetime({ offset: true });

export type Stamp = z.infer<typeof stampSchema>;
