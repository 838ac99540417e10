import { useCallback, useEffect, useState } from 'react';

import { Loading, Screen } from '@/components/common';
import { MESSAGES } from '@/constants/messages';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { resumeAccount, type OpenAccount } from '@/store/auth';
import { messageOf } from '@/utils/errors';

import { CannotOpen } from './CannotOpen';
import { SignedIn } from './SignedIn';
import type { Relaunch, Step } from './types';

function Launch({ first, relaunch }: { first?: Step; relaunch: Relaunch }) {
  const [account, setAccount] = useState<OpenAccount | null>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    Promise.resolve(first?.())
      .then(resumeAccount)
      .then(setAccount, (cause) => setError(messageOf(cause, MESSAGES.readFailed)));
  }, [first]);
  if (error) {
    return (
      <CannotOpen message={error} onRetry={() => relaunch(first)} relaunch={relaunch} />
    );
  }
  if (account === undefined) {
    return (
      <Screen look="guided">
        <Loading label={first ? 'One moment' : 'Opening'} />
      </Screen>
    );
  }
  return account ? (
    <SignedIn account={account} relaunch={relaunch} />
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
