import { z } from 'zod';

export const bodyViewSchema = z.enum(['front', 'back']);

export type BodyView = z.infer<typeof bodyViewSchema>;
