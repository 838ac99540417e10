import { createContext, useContext } from 'react';

/** True on the bare gradient, where text and controls turn white. A card resets it. */
export const OnGradient = createContext(false);

export const useOnGradient = () => useContext(OnGradient);
