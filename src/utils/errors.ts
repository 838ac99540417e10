/** A failure whose message is written for the person, and is shown as it is. */
export class PlainError extends Error {}

export const messageOf = (error: unknown, otherwise: string) =>
  error instanceof PlainError ? error.message : otherwise;
