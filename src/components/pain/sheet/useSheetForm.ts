import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { revisePain } from '@/services/pain/revise';
import { painSchema, type Pain } from '@/types/pain';
import type { PainDraft } from '@/types/painDraft';
import { dayOf, stampOf } from '@/utils/dates';

const resolver = zodResolver(painSchema);

/**
 * The sheet's answers and where it stands, handed to `onDraft` at each change. They lie over
 * `start` instead of copying it, since the sheet is built before it is known what it will ask.
 */
export function useSheetForm(
  { values: given, ...start }: PainDraft,
  onDraft: (draft: PainDraft) => void
) {
  const { control, reset, trigger, getValues } = useForm<Pain>({
    resolver,
    mode: 'onChange',
  });
  const answers = useWatch({ control }) as Partial<Pain>;
  const [moves, setMoves] = useState<Partial<typeof start>>({});
  const values = { ...given, ...answers };
  const position = { ...start, ...moves };

  const handUp = useEffectEvent(() => onDraft({ ...position, values }));
  useEffect(() => {
    if (Object.keys({ ...moves, ...answers }).length > 0) {
      handUp();
    }
  }, [moves, answers]);

  return {
    control,
    values,
    position,
    move: (change: typeof moves) => setMoves((current) => ({ ...current, ...change })),
    change: (changed: Partial<Pain>) =>
      reset(
        revisePain(
          { ...given, ...getValues() },
          {
            ...changed,
            ...('durationWeeks' in changed && { durationOn: dayOf(stampOf(new Date())) }),
          }
        ),
        { keepErrors: true }
      ),
    /** The note is the one answer that can be wrong, and it is mended where it was typed. */
    canLeave() {
      const { success } = painSchema.shape.note.safeParse(getValues('note'));
      if (!success) {
        void trigger('note');
      }
      return success;
    },
  };
}

export type SheetForm = ReturnType<typeof useSheetForm>;
