import { Button, Prompt, SheetPage } from '@/components/common';

interface Props {
  title: string;
  message: string;
  onStay(): void;
  onDiscard(): void;
}

/** A page and not a dialog: on iOS, two modals that close together can freeze the app. */
export function LeaveStep({ title, message, onStay, onDiscard }: Props) {
  return (
    <SheetPage>
      <Prompt question={title} hint={message} />
      <Button label="Carry on" onPress={onStay} />
      <Button variant="outline" tone="danger" label="Discard" onPress={onDiscard} />
    </SheetPage>
  );
}
