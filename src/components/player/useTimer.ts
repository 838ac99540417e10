import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import {
  elapsedOn,
  phasesOf,
  readingAt,
  started,
  stopped,
  type Dose,
  type Stopwatch,
} from '@/services/player/timer';

const TICK_MS = 200;

export function useTimer(dose: Dose) {
  const haptic = useHaptics();
  const phases = useMemo(() => phasesOf(dose), [dose]);
  const [watch, setWatch] = useState<Stopwatch>();
  const [seconds, setSeconds] = useState(0);
  const reading = readingAt(phases, seconds * 1000);
  const { phase } = reading;
  const running = typeof watch?.since === 'number' && phase !== undefined;

  const pause = useCallback(() => {
    const now = Date.now();
    setWatch((last) => last && stopped(last, now));
  }, []);

  useEffect(() => {
    if (!watch || !running) return undefined;
    const tick = () => setSeconds(Math.floor(elapsedOn(watch, Date.now()) / 1000));
    const ticker = setInterval(tick, TICK_MS);
    // Nobody holds a stretch while they answer a call.
    const listener = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && pause()
    );
    return () => {
      clearInterval(ticker);
      listener.remove();
    };
  }, [watch, running, pause]);

  // Someone lying down cannot see the screen, so each change can be felt.
  useEffect(() => {
    if (!phase) haptic('success');
    else if (phase.kind !== 'lead-in') haptic(phase.kind === 'work' ? 'light' : 'medium');
  }, [phase, haptic]);

  const going = running ? 'running' : 'paused';
  return {
    ...reading,
    status: !phase ? 'done' : watch ? going : 'ready',
    start: () => setWatch(started(watch ?? { bankedMs: 0, since: null }, Date.now())),
    pause,
  } as const;
}

export type Timer = ReturnType<typeof useTimer>;
