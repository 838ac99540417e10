import { useEffect, useState } from 'react';

import { watchNetwork } from '@/platform/network';

/** Undefined until the device has said. */
export function useOnline() {
  const [online, setOnline] = useState<boolean>();
  useEffect(() => watchNetwork(setOnline), []);
  return online;
}
