import { useSyncExternalStore } from 'react';

const RETRY_MS = 3000;

const fetchers: (() => Promise<void>)[] = [];

/**
 * Makes a hook for code or content that stays out of the first screen's script. The hook gives
 * undefined until it has loaded. Call this at the top of a module, around an `import()`.
 */
export function onDemand<Loaded>(load: () => Promise<Loaded>) {
  let loaded: Loaded | undefined;
  let loading: Promise<void> | undefined;

  async function attempt(): Promise<void> {
    try {
      loaded = await load();
    } catch (cause) {
      // Only a browser fetches code, and its network may be away for a while.
      if (!(cause instanceof Error && cause.name === 'ChunkLoadError')) {
        throw cause;
      }
      await new Promise<void>((resolve) => setTimeout(resolve, RETRY_MS));
      await attempt();
    }
  }
  const fetchOnce = () => (loading ??= attempt());
  fetchers.push(fetchOnce);

  function subscribe(changed: () => void) {
    let listening = !loaded;
    void fetchOnce().then(() => listening && changed());
    return () => void (listening = false);
  }
  return function useLoaded() {
    return useSyncExternalStore(subscribe, () => loaded);
  };
}

/** Loads all of it now, so that none of it needs the network later. */
export const loadAhead = () => fetchers.forEach((fetchOnce) => void fetchOnce());
