import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Keeps the screen on until the function that it returns is called. */
export function keepAwake() {
  activateKeepAwake();
  return deactivateKeepAwake;
}
