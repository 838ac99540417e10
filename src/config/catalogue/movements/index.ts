import type { Movement } from '@/types/movement';

export const MOVEMENTS: Movement[] = [];
