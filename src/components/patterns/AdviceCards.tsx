import { Divider } from 'react-native-paper';

import { Card, Text } from '@/components/common';
import type { FittedAdvice } from '@/services/patterns/advice';
import { uncapitalise } from '@/utils/text';

import { Section } from './Section';

/** `daily` is what "Add to my plan" would add. */
export function AdviceCards({ advice, daily }: { advice: FittedAdvice; daily?: string }) {
  return (
    <>
      <Card>
        <Section title="What helps most" lines={advice.helps} />
        {daily && (
          <Text tone="secondary">For your daily plan: {uncapitalise(daily)}.</Text>
        )}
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
