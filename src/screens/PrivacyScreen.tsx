import { Group, Row, Screen } from '@/components/common';

/** Before sign-in there is no stack, so Welcome gives the way back. */
export function PrivacyScreen({ onBack }: { onBack?(): void }) {
  return (
    <Screen title="Your data" onBack={onBack}>
      <Group title="What leaves this device">
        <Row
          label="When you sign in"
          value="Google’s proof of who you are. Our server checks it and keeps nothing."
        />
        <Row
          label="When a programme is made"
          value="Where it hurts, its kind and strength, your level and a list of exercises. Our server may pass these to a language model (AI), which ranks the exercises. No name, e-mail, note or health answer."
        />
        <Row label="When a video plays" value="Which video you asked for." />
        <Row label="When you share a PDF" value="The PDF, and only to whom you choose." />
        <Row
          label="When you save a backup"
          value="All your records, locked with your passphrase, and only where you send them."
        />
      </Group>
      <Group title="What stays here">
        <Row label="Your health answers" value="The app encrypts them." />
        <Row
          label="Your pain maps, diary, plan and sessions"
          value="These rely on your device’s own encryption, so use a screen lock."
        />
        <Row
          label="Nothing is backed up by itself"
          value="If you remove the app or clear your browser’s data, all of it goes. Save a backup in Settings to keep a copy."
        />
      </Group>
    </Screen>
  );
}
