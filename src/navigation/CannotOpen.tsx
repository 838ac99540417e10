import { useState } from 'react';

import { Button, Card, EmptyState, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { APP_NAME, MESSAGES } from '@/constants/messages';
import { deleteAllData, resetApp, signOut } from '@/store/auth';

import type { Relaunch } from './types';

interface Props {
  message: string;
  onRetry(): void;
  relaunch: Relaunch;
}

// If it fails, the start that follows says what is wrong, and offers the way out for it.
const tryToSignOut = () => signOut().catch(() => undefined);

const DELETE = {
  label: 'Delete all data and start again',
  title: 'Delete all data?',
  what: 'All that you have entered',
  step: deleteAllData,
};
const RESET = {
  label: 'Reset the app',
  title: 'Reset the app?',
  what: 'All that anyone has entered in this app',
  step: resetApp,
};

/** Trying again will not mend a damaged file, so there are other ways on. */
export function CannotOpen({ message, onRetry, relaunch }: Props) {
  const [deleting, setDeleting] = useState(false);
  const wayOut = message === MESSAGES.keystoreFailed ? RESET : DELETE;
  return (
    <Screen look="guided" title={APP_NAME} onBack={null}>
      <Card>
        <EmptyState
          icon="lifebuoy"
          title="The app could not open"
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        >
          {message !== MESSAGES.otherTab && (
            <>
              <Button
                variant="link"
                label="Sign out"
                onPress={() => relaunch(tryToSignOut)}
              />
              <Button
                variant="link"
                tone="danger"
                label={wayOut.label}
                onPress={() => setDeleting(true)}
              />
            </>
          )}
        </EmptyState>
      </Card>
      {deleting && (
        <ConfirmDelete
          title={wayOut.title}
          message={`Do this only if trying again has not helped. ${wayOut.what} will be removed from this device, for good. If the app told you to see a doctor, that advice still stands.`}
          label="Delete everything"
          onDelete={async () => relaunch(wayOut.step)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
