import { useState } from 'react';

import { Button, Card, CheckRow, Notice, Stack, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { causeKey } from '@/services/health/record/causes';
import {
  concernsOf,
  freshQuestions,
  needsExamination,
  type ClearanceClaim,
} from '@/services/health/record/clearance';
import { confirmClearance, saveAnswers } from '@/store/slices/health';
import type { Flag } from '@/types/healthRecord';

import { causeWords } from './causeWords';
import { EmergencyCall } from './EmergencyCall';
import { HowYouFeelNow } from './HowYouFeelNow';
import { RadioRow } from './RadioRow';

const FRESH_ANSWERS = [
  { value: 'gone', label: 'Gone' },
  { value: 'same', label: 'Same' },
  { value: 'worse', label: 'Worse' },
] as const;

const SEEN = {
  title: 'Once you have been seen',
  statement:
    'I have had medical clearance: a doctor or other clinician says that I can exercise',
  action: 'Confirm clearance',
};
const EXAMINED = {
  ...SEEN,
  statement:
    'A doctor or nurse has examined me since this began, and says that I can exercise',
};
const TALKED = {
  title: 'When you feel ready',
  statement: 'I have talked to a doctor, nurse or crisis line about how I feel',
  action: 'Go back to my exercises',
};

/** A tick; after an emergency, fresh answers too; after thoughts of self-harm, how things are. */
export function ClearanceForm({ flags }: { flags: Flag[] }) {
  const dispatch = useAppDispatch();
  const [stated, setStated] = useState(false);
  const [fresh, setFresh] = useState<ClearanceClaim['fresh']>({});
  const [selfHarm, setSelfHarm] = useState<ClearanceClaim['selfHarm']>();
  const { run, busy, error } = useAction();
  const { body, mind } = concernsOf(flags);
  const examined = needsExamination(flags);
  const forBody = examined ? EXAMINED : SEEN;
  const words = body ? forBody : TALKED;
  const questions = stated ? freshQuestions(flags) : [];
  const claim = { flagIds: flags.map(({ id }) => id), examined, fresh, selfHarm };

  function feel(feeling: ClearanceClaim['selfHarm']) {
    setSelfHarm(feeling);
    if (feeling === 'unsafe') {
      run(() => dispatch(saveAnswers({ 'self-harm': feeling })));
    }
  }

  return (
    <Card>
      <Text variant="section" heading={2}>
        {words.title}
      </Text>
      <CheckRow label={words.statement} checked={stated} onChange={setStated} />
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
      {stated && mind && <HowYouFeelNow value={selfHarm} onChange={feel} />}
      <Notice tint="danger">{error}</Notice>
      {selfHarm === 'unsafe' ? (
        <EmergencyCall />
      ) : (
        <Button
          label={words.action}
          disabled={!stated}
          busy={busy}
          onPress={() => run(() => dispatch(confirmClearance(claim)))}
        />
      )}
    </Card>
  );
}
