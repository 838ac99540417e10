import { useState } from 'react';

import { Button, Notice, Prompt, ScorePicker, Stack } from '@/components/common';
import { useAction } from '@/hooks/useAction';

interface Props {
  /** "the pain in your left knee". */
  of: string;
  score: number;
  onCorrect(score: number): Promise<unknown>;
}

/** Puts a score right under its own date. */
export function CorrectScore({ of, score, onCorrect }: Props) {
  const [open, setOpen] = useState(false);
  const { run, error } = useAction();
  return open ? (
    <Stack>
      <Prompt variant="section" question={`How strong was ${of}?`} />
      <Notice tint="danger">{error}</Notice>
      <ScorePicker
        value={score}
        onChange={(right) => run(() => onCorrect(right).then(() => setOpen(false)))}
      />
    </Stack>
  ) : (
    <Button
      variant="link"
      label="Correct this score"
      spokenLabel={`Correct this score for ${of}`}
      onPress={() => setOpen(true)}
    />
  );
}
