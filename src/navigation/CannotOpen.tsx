import { useState } from 'react';

import { Button, Card, EmptyState, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { APP_NAME, MESSAGES } from '@/constants/messages';
import { deleteAllData, signOut } from '@/store/session';

import type { Relaunch } from './types';

interface Props {
  message: string;
  onRetry(): void;
  relaunch: Relaunch;
}

/** Trying again will not mend a damaged file, so there are other ways on. */
export function CannotOpen({ message, onRetry, relaunch }: Props) {
  const [deleting, setDeleting] = useState(false);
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
              <Button variant="link" label="Sign out" onPress={() => relaunch(signOut)} />
              <Button
                variant="link"
                tone="danger"
                label="Delete all data and start again"
                onPress={() => setDeleting(true)}
              />
            </>
          )}
        </EmptyState>
      </Card>
      {deleting && (
        <ConfirmDelete
          title="Delete all data?"
          message="Do this only if trying again has not helped. All that you have entered will be removed from this device, for good. If the app told you to see a doctor, that advice still stands."
          label="Delete everything"
          onDelete={async () => relaunch(deleteAllData)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
