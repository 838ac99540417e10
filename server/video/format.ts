/** The encoder's settings. They are part of each cached clip's name. */
export const FORMAT = {
  width: 768,
  height: 576,
  frameRate: 24,
  quantizationParameter: 26,
  groupOfPictures: 48,
  speed: 8,
};
