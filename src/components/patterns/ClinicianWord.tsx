import { ChoiceCard, Notice, Stack } from '@/components/common';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { candidatesFor } from '@/services/patterns/odds';
import { selectPerson } from '@/store/slices/health';
import { savePatternFacts } from '@/store/slices/patterns';
import type { Told } from '@/types/pattern';

/** The choices for what a clinician said that one pain is, the likeliest first. A tap saves. */
export function ClinicianWord({ painId, onDone }: { painId: string; onDone(): void }) {
  const dispatch = useAppDispatch();
  const person = useAppSelector(selectPerson);
  const { run, error } = useAction();
  const pain = person.pains.find(({ id }) => id === painId);
  const ids = pain ? candidatesFor(pain, person).flatMap(({ id }) => id ?? []) : [];

  const choice = (told: Told | undefined, title: string, description?: string) => (
    <ChoiceCard
      key={title}
      title={title}
      description={description}
      selected={told !== undefined && told === pain?.told}
      onPress={() => run(() => dispatch(savePatternFacts(painId, { told })).then(onDone))}
    />
  );
  return (
    <Stack gap="s">
      <Notice tint="danger">{error}</Notice>
      {ids.map((id) => {
        const { clinical, name, alsoCalled = name } = PATTERN_WORDS[id];
        return choice(id, clinical, alsoCalled);
      })}
      {choice('other', 'Something else')}
      {choice(undefined, 'No one has given it a name')}
    </Stack>
  );
}
