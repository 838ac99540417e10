import { useEffect, useState } from 'react';

import { fetchStreamUrl } from '@/platform/video';

const PATIENCE_MS = 30_000;
const RETRY_DELAYS_MS = [2_000, 6_000, 20_000];

interface Stream {
  status: 'loading' | 'playing' | 'failed';
  url?: string;
}

/**
 * One clip's stream. After a failure it tries again by itself a few times. It starts
 * afresh on `retry`, and whenever the network returns.
 */
export function useStream(videoId: string, online?: boolean, nextVideoId?: string) {
  const [stream, setStream] = useState<Stream>({ status: 'loading' });
  const [attempt, setAttempt] = useState({ videoId, failures: 0 });
  const failures = attempt.videoId === videoId ? attempt.failures : 0;
  const { status, url } = stream;
  const playing = status === 'playing';
  const fail = () => setStream({ status: 'failed' });

  useEffect(() => {
    if (!online) return undefined;
    let current = true;
    fetchStreamUrl(videoId).then(
      (found) => current && setStream({ status: 'loading', url: found }),
      () => current && fail()
    );
    return () => {
      current = false;
      setStream({ status: 'loading' });
    };
  }, [videoId, online, attempt]);

  // A stalled stream reports no error.
  useEffect(() => {
    if (status !== 'loading' || !url) return undefined;
    const timeout = setTimeout(fail, PATIENCE_MS);
    return () => clearTimeout(timeout);
  }, [status, url]);

  useEffect(() => {
    const delay = RETRY_DELAYS_MS[failures];
    if (status !== 'failed' || !delay) return undefined;
    const again = () => setAttempt({ videoId, failures: failures + 1 });
    const timeout = setTimeout(again, delay);
    return () => clearTimeout(timeout);
  }, [status, videoId, failures]);

  // Asking has the backend render it. A failure shows when its turn comes.
  useEffect(() => {
    if (playing && nextVideoId) fetchStreamUrl(nextVideoId).catch(() => undefined);
  }, [playing, nextVideoId]);

  return {
    url,
    playing,
    // It holds through the retries, so that the notice does not come and go.
    failed: status === 'failed' || (failures > 0 && !playing),
    fail,
    ready: () => setStream((now) => (now.url ? { ...now, status: 'playing' } : now)),
    retry: () => setAttempt({ videoId, failures: 0 }),
  };
}
