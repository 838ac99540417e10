import { useAction } from '@/hooks/useAction';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  label: string;
  onDelete(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmDelete({ label, onDelete, ...dialog }: Props) {
  const { run, busy, error } = useAction('That could not be deleted. Please try again.');
  return (
    <Dialog {...dialog}>
      <Notice tint="danger">{error}</Notice>
      <Button variant="outline" label="Keep it" onPress={dialog.onClose} />
      <Button tone="danger" label={label} busy={busy} onPress={() => run(onDelete)} />
    </Dialog>
  );
}
