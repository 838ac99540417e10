/** A phone scales text by itself. */
export const TEXT_SCALE: number = 1;
