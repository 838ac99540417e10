import { useState } from 'react';

import { Button, Card, Notice, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { answersInWords } from '@/services/prevention/answers';
import { shareChainPdf } from '@/store/slices/report';
import type { CauseAnswers, PreventionPlan } from '@/types/prevention';
import type { Delivery } from '@/types/report';

interface Props {
  plan: PreventionPlan;
  answers?: CauseAnswers;
}

export function ShareChains({ plan, answers = {} }: Props) {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();
  const [delivery, setDelivery] = useState<Delivery>();

  async function share() {
    setDelivery(undefined);
    setDelivery(
      await dispatch(shareChainPdf({ plan, answers: answersInWords(answers) }))
    );
  }

  return (
    <Card>
      <Text>
        These are ideas to talk over, not a diagnosis. Take them to a therapist or
        trainer, and choose exercises together.
      </Text>
      <Notice tint="danger">{error}</Notice>
      <Notice tint="go">{delivery === 'downloaded' && 'Saved to your downloads.'}</Notice>
      <Button
        icon="share-variant"
        label="Share diagram as PDF"
        busy={busy}
        onPress={() => run(share)}
      />
    </Card>
  );
}
