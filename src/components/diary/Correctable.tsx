import { useState, type ReactNode } from 'react';

import { Button, Card, Inline, Notice } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { useAction } from '@/hooks/useAction';

interface Props {
  name: string;
  /** The fields, which show once the person asks to correct it. */
  form: ReactNode;
  /** What deleting it leaves. */
  consequence: string;
  onSave(): Promise<unknown>;
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

/** One thing in the history, which can be put right or deleted under its own date. */
export function Correctable({
  name,
  form,
  consequence,
  onSave,
  onDelete,
  children,
}: Props) {
  const [doing, setDoing] = useState<'correcting' | 'deleting'>();
  const { run, busy, error } = useAction();
  const stop = () => setDoing(undefined);
  return (
    <Card>
      {children}
      {doing === 'correcting' ? (
        <>
          {form}
          <Notice tint="danger">{error}</Notice>
          <Button
            label="Save correction"
            busy={busy}
            onPress={() => run(() => onSave().then(stop))}
          />
          <Button variant="link" label="Cancel" onPress={stop} />
        </>
      ) : (
        <Inline wrap gap="xl">
          <Button
            variant="link"
            label="Correct it"
            spokenLabel={`Correct it: ${name}`}
            onPress={() => setDoing('correcting')}
          />
          <Button
            variant="link"
            tone="danger"
            label="Delete it"
            spokenLabel={`Delete it: ${name}`}
            onPress={() => setDoing('deleting')}
          />
        </Inline>
      )}
      {doing === 'deleting' && (
        <ConfirmDelete
          title={`Delete “${name}”?`}
          message={consequence}
          label="Delete"
          onDelete={onDelete}
          onClose={stop}
        />
      )}
    </Card>
  );
}
