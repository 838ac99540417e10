import type { ReactNode } from 'react';

import { Card, Fill, Icon, Inline, ProgressBar, Stack, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { CRITERIA, type Readiness } from '@/services/prevention/criteria';
import { selectUser } from '@/store/slices/account';
import { useColours } from '@/theme';
import { toTenths } from '@/utils/collections';
import { countOf } from '@/utils/text';

interface GoalProps {
  title: string;
  status: string;
  met: boolean;
  children?: ReactNode;
}

function Goal({ title, status, met, children }: GoalProps) {
  const { go, secondary } = useColours();
  const { largeText } = useLayoutRoom();
  return (
    <Inline gap="m">
      {!largeText && (
        <Icon
          name={met ? 'check-circle' : 'circle-outline'}
          colour={met ? go : secondary}
        />
      )}
      <Fill>
        <Stack gap="xs">
          <Text variant="strong">{title}</Text>
          {children}
          <Text tone="secondary">{status}</Text>
        </Stack>
      </Fill>
    </Inline>
  );
}

function painStatus({ scoresToGo, average, painIsLow }: Readiness) {
  if (scoresToGo > 0 || average === undefined) {
    return `Rate your pain after ${countOf(scoresToGo, 'more session')}.`;
  }
  const now = `Your last ${CRITERIA.scores} scores average ${toTenths(average)}.`;
  return painIsLow ? `Done. ${now}` : now;
}

export function StillNeeded({ readiness }: { readiness: Readiness }) {
  const { reliefSince } = useAppSelector(selectUser);
  const { sessionsToGo, painIsLow } = readiness;
  const done = CRITERIA.sessions - sessionsToGo;
  return (
    <Card>
      <Stack>
        <Text variant="section" heading={2}>
          On the way to prevention
        </Text>
        <Text>
          {reliefSince
            ? 'Your pain came back, so the count began again. Prevention opens when you have done both of these.'
            : 'Prevention helps to keep your pain away. It opens when you have done both of these.'}
        </Text>
        <Goal
          title={`Finish ${CRITERIA.sessions} sessions`}
          status={sessionsToGo > 0 ? `${done} done, ${sessionsToGo} to go.` : 'Done.'}
          met={sessionsToGo === 0}
        >
          {sessionsToGo > 0 && (
            <ProgressBar label="Sessions finished" value={done / CRITERIA.sessions} />
          )}
        </Goal>
        <Goal
          title={`Reach an average pain of ${CRITERIA.highestAverage} or less`}
          status={painStatus(readiness)}
          met={painIsLow}
        />
        {painIsLow && readiness.hurtsNow && (
          <Text>Your newest score is 4 or more, so prevention waits until it eases.</Text>
        )}
      </Stack>
    </Card>
  );
}
