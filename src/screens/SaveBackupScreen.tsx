import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { PassphraseField } from '@/components/backup/PassphraseField';
import { Button, Card, Notice, Screen, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { shareFile } from '@/platform/share';
import { createBackup } from '@/store/backup';
import { backupOffered } from '@/store/slices/preferences';
import { newPassphraseSchema } from '@/types/backup';
import { keysOf } from '@/utils/collections';

const LABELS = { passphrase: 'Choose a passphrase', again: 'Type it again' };

export function SaveBackupScreen() {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction(
    'The backup could not be saved. Your records are safe. Check that this device has some free space, then try again.'
  );
  const [outcome, setOutcome] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', again: '' },
  });
  useEffect(() => void dispatch(backupOffered()), [dispatch]);

  const save = handleSubmit(({ passphrase }) =>
    run(async () => {
      setOutcome(undefined);
      const file = await dispatch(createBackup(passphrase));
      setOutcome(
        (await shareFile(file, 'application/octet-stream')) === 'downloaded'
          ? `Saved to your downloads as ${file.name}. Keep a copy away from this device.`
          : 'Your backup is made. If you did not send it away from this device, tap Save backup again.'
      );
    })
  );

  return (
    <Screen
      title="Save a backup"
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Notice tint="go">{outcome}</Notice>
          <Button label="Save backup" icon="tray-arrow-up" busy={busy} onPress={save} />
        </>
      }
    >
      <Text variant="large">
        One file holds all your records, locked with a passphrase. Send it where a new
        phone can reach it, such as your e-mail or a cloud drive.
      </Text>
      <Notice icon="key-outline">
        Use four or more words, and write them down. Nobody can open the file without
        them, not even us.
      </Notice>
      <Card>
        {keysOf(LABELS).map((name) => (
          <Controller
            key={name}
            name={name}
            control={control}
            render={({ field, fieldState }) => (
              <PassphraseField
                ref={field.ref}
                label={LABELS[name]}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onSubmitEditing={() => save()}
              />
            )}
          />
        ))}
      </Card>
    </Screen>
  );
}
