import { useState } from 'react';

import { PassphraseField } from '@/components/backup/PassphraseField';
import { Button, Card, Dialog, Notice, Screen, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useAccount';
import { chooseBackup, layBackup, readBackup } from '@/store/backup';
import { selectLife } from '@/store/slices/health';
import type { Backup } from '@/types/backup';
import { dateWords } from '@/utils/dates';

export function OpenBackupScreen() {
  const dispatch = useAppDispatch();
  const { replaceData } = useAccount();
  const { record, facts } = useAppSelector(selectLife);
  const hasRecords = Object.keys(record.answers).length + facts.length > 0;
  const { run, busy, error } = useAction(
    'The backup could not be opened. Check that the file is on this device and that there is free space, then try again.'
  );
  const [file, setFile] = useState<Uint8Array | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [offered, setOffered] = useState<Backup>();

  const choose = () => run(async () => setFile((await chooseBackup()) ?? file));

  function replaceWith(backup: Backup) {
    setOffered(undefined);
    return replaceData((slot) => dispatch(layBackup(backup, slot)));
  }

  const open = (chosen: Uint8Array) =>
    run(async () => {
      const backup = await readBackup(chosen, passphrase);
      return hasRecords ? setOffered(backup) : replaceWith(backup);
    });

  return (
    <Screen
      title="Open a backup"
      footer={
        <>
          <Notice tint="danger">{error && `${error} Nothing was changed.`}</Notice>
          <Button
            label={file ? 'Open backup' : 'Choose the file'}
            icon={file ? 'lock-open-variant-outline' : 'folder-open-outline'}
            busy={busy}
            onPress={file ? () => open(file) : choose}
          />
        </>
      }
    >
      <Text variant="large">
        {file
          ? 'Type the passphrase that you chose when you saved this backup.'
          : 'Bring your records from another device. The file’s name ends in .painbackup.'}
      </Text>
      {file && (
        <>
          <Card>
            <PassphraseField
              label="Passphrase"
              autoFocus
              value={passphrase}
              onChangeText={setPassphrase}
              onSubmitEditing={() => open(file)}
            />
          </Card>
          <Button variant="link" label="Choose another file" onPress={choose} />
        </>
      )}
      {offered && (
        <Dialog
          title="Replace your records?"
          message={`The backup of ${dateWords(
            offered.savedAt
          )} will take the place of all that is on this device. This cannot be undone. If exercise is paused now, it stays paused.`}
          onClose={() => setOffered(undefined)}
        >
          <Button
            variant="outline"
            label="Keep what I have"
            onPress={() => setOffered(undefined)}
          />
          <Button
            tone="danger"
            label="Replace everything"
            onPress={() => run(() => replaceWith(offered))}
          />
        </Dialog>
      )}
    </Screen>
  );
}
