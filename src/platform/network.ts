import NetInfo from '@react-native-community/netinfo';

// Left alone, it polls an outside address. The app talks to its own backend only.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now and at every change. Returns the way to stop. */
export const watchNetwork = (report: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
