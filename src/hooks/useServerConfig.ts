import { useEffect, useState } from 'react';

import { fetchServerConfig } from '@/platform/backend';
import type { ServerConfig } from '@/types/auth';

/** Undefined while the backend cannot be reached. It needs no account, and so no store. */
export function useServerConfig() {
  const [config, setConfig] = useState<ServerConfig>();
  useEffect(() => void fetchServerConfig().then(setConfig, () => undefined), []);
  return config;
}
