import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Notice, Pill, Screen, Text } from '@/components/common';
import { AboutDay } from '@/components/diary/AboutDay';
import { PainScoreCard } from '@/components/diary/PainScoreCard';
import { useQuickScore } from '@/components/diary/useQuickScore';
import { WhenRow } from '@/components/diary/WhenRow';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { safetyQuestion } from '@/services/diary/safetyQuestion';
import { selectCheckInDue, selectPains } from '@/store/slices/health';
import type { Stamp } from '@/types/time';

const HELP =
  '0 is no pain. 1 to 3 can be ignored, 4 to 6 gets in your way, and 7 to 9 stops you doing things. 10 is the worst you can imagine.\n\nYou can leave a pain out. Tag your days for a few weeks, and Progress will say if anything stands out.';

type Props = StaticScreenProps<{ at?: Stamp; badDay?: boolean } | undefined>;

/** One tap for each pain, and Save. */
export function QuickScoreScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  const store = useAppStore();
  const { short } = useLayoutRoom();
  const { run, busy, error } = useAction();
  // As they stood on opening, so that nothing shifts while the save ends.
  const [pains] = useState(() => selectPains(store.getState()));
  const [at, setAt] = useState(params?.at);
  const isBadDay = params?.badDay === true;
  const { scores, score, about, isEmpty, save } = useQuickScore(at, isBadDay);

  async function finish(isNew: boolean) {
    const raised = await save().catch((cause: unknown) => {
      // A failed save must not stand between the person and the safety questions.
      if (isNew) {
        navigation.navigate('CheckIn');
      }
      throw cause;
    });
    const isDue = isNew || selectCheckInDue(store.getState(), new Date());
    // The last is shown first, and each goes back to the one before.
    const [first, ...above] = [
      isBadDay && scores.length > 0 && 'BadDay',
      raised && 'Doctor',
      isDue && 'CheckIn',
    ].filter((name) => name !== false);
    navigation.dispatch(first ? StackActions.replace(first) : StackActions.pop());
    above.forEach((name) => navigation.dispatch(StackActions.push(name)));
  }

  // Save never shows without the question that it answers.
  const ending = (
    <>
      <Notice tint="danger">{error}</Notice>
      <Text>{safetyQuestion(pains)}</Text>
      <Pill label="Yes, something is new" onPress={() => run(() => finish(true))} />
      <Button
        label="Nothing new. Save"
        disabled={isBadDay ? scores.length === 0 : isEmpty}
        busy={busy}
        onPress={() => run(() => finish(false))}
      />
    </>
  );

  return (
    <Screen
      look="guided"
      title={isBadDay ? 'How bad is it?' : at ? 'How was it?' : 'How is it now?'}
      help={HELP}
      footer={!short && ending}
    >
      {!isBadDay && <WhenRow at={at} onChange={setAt} />}
      {pains.map((pain) => (
        <PainScoreCard
          key={pain.id}
          pain={pain}
          said={scores.find(({ painId }) => painId === pain.id)}
          isNow={!at}
          onChange={score}
        />
      ))}
      <Card>
        <Text variant="strong" heading={2}>
          {at ? 'About that day ' : 'About today '}
          <Text tone="secondary">(optional)</Text>
        </Text>
        <AboutDay {...about} />
      </Card>
      {short && ending}
    </Screen>
  );
}
