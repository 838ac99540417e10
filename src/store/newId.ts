import { nanoid } from '@reduxjs/toolkit';

/** Short, as the health record repeats it. It need be unique in one account only. */
export const newId = () => nanoid(10);
