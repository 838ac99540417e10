import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';

import {
  Button,
  ChoiceCard,
  Notice,
  ProgressDots,
  Prompt,
  Screen,
} from '@/components/common';
import { ForPain, type AboutPain } from '@/components/patterns/ForPain';
import { FOLLOW_UP_WORDS } from '@/config/patterns/words/followUps';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { placeLabel } from '@/services/pain/places';
import {
  MAX_FOLLOW_UPS,
  nextFollowUp,
  withFollowUps,
} from '@/services/patterns/questions';
import { savePatternFacts } from '@/store/slices/patterns';

const TITLE = 'Narrow it down';
const HELP =
  'Each question helps tell apart the causes that fit your pain. Answer from what you have noticed, and do not force a movement to find out. You can skip them all.';
const REPLIES = [
  { reply: true, title: 'Yes' },
  { reply: false, title: 'No' },
  { reply: null, title: 'Not sure' },
];

function Questions({ pain, person }: AboutPain) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { run, error } = useAction();
  // The replies before the question on show. Going back leaves what is saved until the next tap.
  const [earlier, setEarlier] = useState(pain.followUps ?? {});
  const question = nextFollowUp(...withFollowUps(earlier, pain, person));
  const given = Object.entries(earlier);
  const finish = () =>
    navigation.dispatch(StackActions.popTo('Pattern', { painId: pain.id }));

  async function save(followUps: typeof earlier) {
    await dispatch(savePatternFacts(pain.id, { followUps }));
    if (nextFollowUp(...withFollowUps(followUps, pain, person))) {
      setEarlier(followUps);
    } else {
      finish();
    }
  }

  return (
    <Screen
      look="guided"
      title={TITLE}
      help={HELP}
      onBack={
        given.length > 0
          ? () => setEarlier(Object.fromEntries(given.slice(0, -1)))
          : undefined
      }
      banner={<ProgressDots step={given.length + 1} total={MAX_FOLLOW_UPS} />}
      scrollKey={question}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Button variant="link" label="Skip the questions" onPress={finish} />
        </>
      }
    >
      {question && (
        <>
          <Prompt
            question={FOLLOW_UP_WORDS[question].question}
            hint={placeLabel(pain)}
            centred
          />
          {REPLIES.map(({ reply, title }) => (
            <ChoiceCard
              key={title}
              title={title}
              selected={pain.followUps?.[question] === reply}
              onPress={() => run(() => save({ ...earlier, [question]: reply }))}
            />
          ))}
        </>
      )}
    </Screen>
  );
}

export function PatternQuestionsScreen({ route }: StaticScreenProps<{ painId: string }>) {
  return (
    <ForPain painId={route.params.painId} title={TITLE}>
      {(about) => <Questions {...about} />}
    </ForPain>
  );
}
