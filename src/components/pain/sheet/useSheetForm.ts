import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { stepAfter } from '@/services/pain/draft';
import { painSchema, type Pain } from '@/types/pain';
import type { PainDraft, SheetStep, UnfinishedPain } from '@/types/painDraft';
import { keysOf } from '@/utils/collections';

const resolver = zodResolver(painSchema);

/** The sheet's answers and where it stands, handed to `onDraft` at each change. */
export function useSheetForm(
  { values: defaultValues, ...start }: PainDraft,
  onDraft: (draft: PainDraft) => void
) {
  const { control, setValue, trigger, getValues } = useForm<Pain>({
    defaultValues,
    resolver,
    mode: 'onChange',
  });
  const values = useWatch({ control }) as UnfinishedPain;
  const [position, setPosition] = useState(start);
  const move = (change: Partial<typeof start>) =>
    setPosition((current) => ({ ...current, ...change }));

  useEffect(() => void onDraft({ ...position, values }), [onDraft, position, values]);

  return {
    control,
    values,
    position,
    move,
    change: (answers: Partial<Pain>) =>
      keysOf(answers).forEach((name) => setValue(name, answers[name])),
    go(step: SheetStep = stepAfter(position)) {
      // The note is the one answer that can be wrong, and it is mended where it was typed.
      if (painSchema.shape.note.safeParse(getValues('note')).success) {
        move({ step });
      } else {
        void trigger('note');
      }
    },
  };
}
