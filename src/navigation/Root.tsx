import { useCallback, useState } from 'react';

import { Loading, Screen } from '@/components/common';
import { Problem } from '@/components/common/Problem';
import { useLoad } from '@/hooks/useLoad';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { resumeSession } from '@/store/session';

import { SignedIn } from './SignedIn';

function Launch({ onChange }: { onChange(): void }) {
  const { data: session, error, reload } = useLoad(resumeSession);
  if (error) {
    return <Problem title="The app could not open" message={error} onRetry={reload} />;
  }
  if (session === undefined) {
    return (
      <Screen look="guided">
        <Loading label="Opening" />
      </Screen>
    );
  }
  return session ? (
    <SignedIn session={session} onEnd={onChange} />
  ) : (
    <WelcomeScreen onSignedIn={onChange} />
  );
}

/** Signing in or out starts afresh from what is stored, so nothing of an account lingers. */
export function Root() {
  const [launches, setLaunches] = useState(0);
  const relaunch = useCallback(() => setLaunches((count) => count + 1), []);
  return <Launch key={launches} onChange={relaunch} />;
}
