import { useCallback, useEffect, useState } from 'react';

import { Loading, Screen } from '@/components/common';
import { MESSAGES } from '@/constants/messages';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { resumeSession, type OpenAccount } from '@/store/session';
import { messageOf } from '@/utils/errors';

import { CannotOpen } from './CannotOpen';
import { SignedIn } from './SignedIn';
import type { Relaunch, Step } from './types';

function Launch({ first, relaunch }: { first?: Step; relaunch: Relaunch }) {
  const [session, setSession] = useState<OpenAccount | null>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    Promise.resolve(first?.())
      .then(resumeSession)
      .then(setSession, (cause) => setError(messageOf(cause, MESSAGES.readFailed)));
  }, [first]);
  if (error) {
    return (
      <CannotOpen message={error} onRetry={() => relaunch(first)} relaunch={relaunch} />
    );
  }
  if (session === undefined) {
    return (
      <Screen look="guided">
        <Loading label={first ? 'One moment' : 'Opening'} />
      </Screen>
    );
  }
  return session ? (
    <SignedIn session={session} relaunch={relaunch} />
  ) : (
    <WelcomeScreen onSignedIn={() => relaunch()} />
  );
}

/** Signing in or out starts afresh from what is stored, so nothing of an account lingers. */
export function Root() {
  const [launch, setLaunch] = useState<{ count: number; first?: Step }>({ count: 0 });
  const relaunch = useCallback<Relaunch>(
    (first) => setLaunch(({ count }) => ({ count: count + 1, first })),
    []
  );
  return <Launch key={launch.count} first={launch.first} relaunch={relaunch} />;
}
