import { Divider } from 'react-native-paper';

import { Card } from '@/components/common';
import type { FittedAdvice } from '@/services/patterns/advice';

import { Section } from './Section';

export function AdviceCards({ advice }: { advice: FittedAdvice }) {
  return (
    <>
      <Card>
        <Section title="What helps most" lines={advice.helps} />
        {advice.easesNow.length > 0 && <Divider />}
        <Section title="On a bad day" lines={advice.easesNow} />
      </Card>
      <Card>
        <Section title="What to expect" text={advice.expect} />
        {advice.expect && <Divider />}
        <Section title="Finding the cause" text={advice.cause} />
        {advice.cause && <Divider />}
        <Section title="When to go" text={advice.whenToGo} warning={advice.sooner} />
      </Card>
    </>
  );
}
