import { CLEAR_CHANGE } from '@/types/pain';

export const painRose = (painNow: number, startPain: number) =>
  painNow - startPain >= CLEAR_CHANGE;
