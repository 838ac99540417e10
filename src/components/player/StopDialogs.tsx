import { Button, Dialog } from '@/components/common';

interface Props {
  onStop(): void;
  onClose(): void;
}

export function HurtDialog({
  onStop,
  onSomethingNew,
  onClose,
}: Props & { onSomethingNew(): void }) {
  return (
    <Dialog
      title="Stop and rest"
      message="A mild ache or pull is fine. Sharp, rising or spreading pain is a reason to stop. We will remember that this one hurt."
      onClose={onClose}
    >
      <Button label="Stop this exercise" tone="danger" onPress={onStop} />
      <Button
        label="Something new or worse?"
        variant="outline"
        onPress={onSomethingNew}
      />
      <Button label="It is fine, go back" variant="link" onPress={onClose} />
    </Dialog>
  );
}

export function FinishDialog({ onStop, onClose }: Props) {
  return (
    <Dialog
      title="Finish the session here?"
      message="What you have done counts. The rest is skipped for today."
      onClose={onClose}
    >
      <Button label="Finish" onPress={onStop} />
      <Button label="Carry on" variant="link" onPress={onClose} />
    </Dialog>
  );
}
