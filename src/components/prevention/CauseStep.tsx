import {
  Button,
  Card,
  CheckRow,
  ChoiceCard,
  Notice,
  Prompt,
  Stack,
} from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import type { CauseQuestion } from '@/types/prevention';
import { toggled } from '@/utils/collections';

interface Props {
  question: CauseQuestion;
  chosen: string[];
  /** A tick, before the question is finished. */
  onChange(values: string[]): void;
  onAnswer(values: string[]): void;
}

export function CauseStep({ question, chosen, onChange, onAnswer }: Props) {
  const { short } = useLayoutRoom();
  const { kind, label, steps, choices } = question;
  return (
    <Stack gap={short ? 'm' : 'l'}>
      <Prompt
        question={label}
        hint={kind === 'many' ? 'Tick all that apply.' : steps}
        centred
      />
      {kind === 'check' && <Notice>Stop if it hurts or you feel dizzy.</Notice>}
      {kind === 'many' ? (
        <>
          <Card>
            {choices.map((choice) => (
              <CheckRow
                key={choice.value}
                label={choice.label}
                checked={chosen.includes(choice.value)}
                onChange={() => onChange(toggled(chosen, choice.value))}
              />
            ))}
          </Card>
          <Button
            label={chosen.length > 0 ? 'Continue' : 'None of these'}
            onPress={() => onAnswer(chosen)}
          />
        </>
      ) : (
        choices.map((choice) => (
          <ChoiceCard
            key={choice.value}
            title={choice.label}
            selected={chosen.includes(choice.value)}
            onPress={() => onAnswer([choice.value])}
          />
        ))
      )}
      {kind === 'check' && (
        <Button variant="outline" label="Skip this check" onPress={() => onAnswer([])} />
      )}
    </Stack>
  );
}
