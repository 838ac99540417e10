import { useNavigation } from '@react-navigation/native';

import { Button, Prompt, SheetPage } from '@/components/common';
import { placeLabel } from '@/services/pain/places';
import type { Pain } from '@/types/pain';
import { uncapitalise } from '@/utils/text';

interface Props {
  pain: Pain;
  onReplace(): void;
  onDiscard(): void;
}

/** A free user's second region. Its safety signs are already recorded. */
export function LockedStep({ pain, onReplace, onDiscard }: Props) {
  const navigation = useNavigation();
  return (
    <SheetPage>
      <Prompt
        question="The free version holds one place"
        hint="Unlock to mark up to three, and see how they may be linked. What you just entered will wait here."
      />
      <Button
        label="Unlock three places"
        onPress={() => navigation.navigate('Unlock', { reason: 'region' })}
      />
      <Button
        variant="outline"
        label={`Keep only this one: ${uncapitalise(placeLabel(pain))}`}
        onPress={onReplace}
      />
      <Button variant="link" label="Leave this one out" onPress={onDiscard} />
    </SheetPage>
  );
}
