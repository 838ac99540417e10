import { useEffect, useState } from 'react';

import { fetchStreamUrl } from '@/platform/video';

const PATIENCE_MS = 30_000;

interface Stream {
  status: 'loading' | 'playing' | 'failed';
  url?: string;
}

/** One clip's stream. It starts afresh on `retry`, and whenever the network returns. */
export function useStream(videoId: string, online: boolean | undefined) {
  const [stream, setStream] = useState<Stream>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const fail = () => setStream({ status: 'failed' });

  useEffect(() => {
    if (!online) return undefined;
    let current = true;
    fetchStreamUrl(videoId).then(
      (url) => current && setStream({ status: 'loading', url }),
      () => current && fail()
    );
    return () => {
      current = false;
      setStream({ status: 'loading' });
    };
  }, [videoId, online, attempt]);

  // A stalled stream reports no error.
  useEffect(() => {
    if (stream.status !== 'loading' || !stream.url) return undefined;
    const timeout = setTimeout(fail, PATIENCE_MS);
    return () => clearTimeout(timeout);
  }, [stream]);

  return {
    ...stream,
    fail,
    ready: () => setStream((now) => (now.url ? { ...now, status: 'playing' } : now)),
    retry: () => setAttempt((count) => count + 1),
  };
}
