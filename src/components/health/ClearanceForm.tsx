import { useState } from 'react';

import { Button, Card, CheckRow, Notice, Stack, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { causeKey } from '@/services/health/record/causes';
import {
  freshQuestions,
  needsExamination,
  type ClearanceClaim,
} from '@/services/health/record/clearance';
import { confirmClearance } from '@/store/slices/health';
import type { Flag } from '@/types/healthRecord';

import { causeWords } from './causeWords';
import { RadioRow } from './RadioRow';

const FRESH_ANSWERS = [
  { value: 'gone', label: 'Gone' },
  { value: 'same', label: 'Same' },
  { value: 'worse', label: 'Worse' },
] as const;

/** A tick, or after an emergency a statement and fresh answers. */
export function ClearanceForm({ flags }: { flags: Flag[] }) {
  const dispatch = useAppDispatch();
  const [stated, setStated] = useState(false);
  const [fresh, setFresh] = useState<ClearanceClaim['fresh']>({});
  const { run, busy, error } = useAction();
  const examined = needsExamination(flags);
  const questions = stated ? freshQuestions(flags) : [];
  const claim = { flagIds: flags.map(({ id }) => id), examined, fresh };
  return (
    <Card>
      <Text variant="section" heading={2}>
        Once you have been seen
      </Text>
      <CheckRow
        label={
          examined
            ? 'A doctor or nurse has examined me since this began, and says that I can exercise'
            : 'I have had medical clearance: a doctor or other clinician says that I can exercise'
        }
        checked={stated}
        onChange={setStated}
      />
      {questions.length > 0 && (
        <Stack gap="l">
          <Text variant="label" heading={3}>
            How is this now, since you were examined?
          </Text>
          {questions.map((cause) => (
            <RadioRow
              key={causeKey(cause)}
              label={causeWords(cause)}
              choices={FRESH_ANSWERS}
              value={fresh[causeKey(cause)]}
              onChange={(value) => setFresh({ ...fresh, [causeKey(cause)]: value })}
            />
          ))}
        </Stack>
      )}
      <Notice tint="danger">{error}</Notice>
      <Button
        label="Confirm clearance"
        disabled={!stated}
        busy={busy}
        onPress={() => run(() => dispatch(confirmClearance(claim)))}
      />
    </Card>
  );
}
