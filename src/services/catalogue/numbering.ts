export const EXERCISES_PER_MOVEMENT = 10;

/** Movement 1 owns the ids 1 to 10, movement 2 those from 11 to 20, and so on. */
export const movementNumberOf = (exerciseId: number) =>
  Math.ceil(exerciseId / EXERCISES_PER_MOVEMENT);
