import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, CheckRow, Notice, Screen, Stack, Text } from '@/components/common';
import { AppMark } from '@/components/common/AppMark';
import { PolicyNote } from '@/components/settings/PolicyNote';
import { APP_NAME, MESSAGES } from '@/constants/messages';
import { useAction } from '@/hooks/useAction';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useServerConfig } from '@/hooks/useServerConfig';
import { stopReminder } from '@/platform/reminder';
import { signIn } from '@/store/auth';
import { SPACE } from '@/theme';

import { PrivacyScreen } from './PrivacyScreen';

export function WelcomeScreen({ onSignedIn }: { onSignedIn(): void }) {
  const [agreed, setAgreed] = useState(false);
  const [reminded, setReminded] = useState(false);
  const { run, busy, error } = useAction(MESSAGES.signInFailed);
  const { short } = useLayoutRoom();
  const [reading, setReading] = useState(false);
  const config = useServerConfig();
  // Every way out of an account ends here. If this fails, the next start tries again.
  useEffect(() => void stopReminder().catch(() => undefined), []);

  function proceed() {
    setReminded(!agreed);
    if (agreed) {
      void run(async () => (await signIn()) && onSignedIn());
    }
  }

  if (reading) {
    return <PrivacyScreen onBack={() => setReading(false)} />;
  }
  return (
    <Screen
      look="guided"
      footer={
        <>
          <Notice>{reminded && !agreed && 'Please tick the box first.'}</Notice>
          <Notice tint="danger" action={{ label: 'Try again', onPress: proceed }}>
            {error}
          </Notice>
          <Button
            label="Continue with Google"
            icon="google"
            busy={busy}
            onPress={proceed}
          />
        </>
      }
    >
      <Stack gap="s" style={styles.brand}>
        {/* On a small screen, the box to tick must still be in view. */}
        <AppMark size={short ? 48 : undefined} />
        <Text variant="choice" heading={1} centred>
          {APP_NAME}
        </Text>
        {!short && (
          <Text variant="large" centred>
            Show where it hurts. Learn what to do next.
          </Text>
        )}
      </Stack>
      <Card
        strip={{
          tint: 'caution',
          icon: 'shield-alert-outline',
          label: 'Before you start',
        }}
      >
        <Text>{MESSAGES.safetyNotice}</Text>
        <CheckRow
          label="I am 18 or older, and I agree"
          description="My health answers may be kept on this device to guide my exercises."
          checked={agreed}
          onChange={setAgreed}
        />
      </Card>
      <PolicyNote address={config?.privacyUrl} onSummary={() => setReading(true)} />
      {config?.mode === 'local' && (
        <Text variant="caption" centred>
          This is a local run. The button signs you in to a test account, with no Google
          account.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.l,
  },
});
