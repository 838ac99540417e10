export { makeStyles, ThemeProvider, useColours } from './ThemeProvider';
export { TEXT_SCALE } from './textScale';
export { MOTION_MS, RADIUS, SHADOW, SIZE, SPACE, TYPE } from './tokens';
