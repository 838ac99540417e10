import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Button, Card, Screen, Text } from '@/components/common';
import { AdviceCards } from '@/components/patterns/AdviceCards';
import { ForPain, type AboutPain } from '@/components/patterns/ForPain';
import { Headline } from '@/components/patterns/Headline';
import { MoreRows } from '@/components/patterns/MoreRows';
import { AddToPlan } from '@/components/plan/AddToPlan';
import { placeLabel } from '@/services/pain/places';
import { adviceFor } from '@/services/patterns/advice';
import { nextFollowUp } from '@/services/patterns/questions';
import { leadingPattern } from '@/services/patterns/rank';
import type { PatternId } from '@/types/pattern';

const TITLE = 'What it may be';
const HELP =
  'We compare what you told us with 60 common kinds of pain. This is not a diagnosis, and there are other causes that we do not cover. It is worked out on this device.';

/** `instead` shows a runner-up in place of the leading pattern. */
type Props = StaticScreenProps<{ painId: string; instead?: PatternId }>;

function Pattern({ instead, ...about }: AboutPain & { instead?: PatternId }) {
  const navigation = useNavigation();
  const { pain, person } = about;
  const id = instead ?? leadingPattern(pain, person);
  const advice = adviceFor(id, pain, person);
  const daily = instead ? undefined : advice.daily;
  return (
    <Screen
      look="guided"
      title={TITLE}
      help={HELP}
      scrollKey={`${id} ${pain.told}`}
      footer={
        daily && (
          <AddToPlan offer={{ code: `pattern:${id}`, label: daily, painId: pain.id }} />
        )
      }
    >
      <Text centred>{placeLabel(pain)}</Text>
      <Headline id={id} leads={!instead} {...about} />
      {!instead && nextFollowUp(pain, person) && (
        <Card>
          <Text>Up to three quick questions can tell the causes apart.</Text>
          <Button
            label="Narrow it down"
            onPress={() => navigation.navigate('PatternQuestions', { painId: pain.id })}
          />
        </Card>
      )}
      {pain.told !== 'other' && <AdviceCards advice={advice} daily={daily} />}
      {!instead && <MoreRows link={advice.link} {...about} />}
    </Screen>
  );
}

export function PatternScreen({ route: { params } }: Props) {
  return (
    <ForPain painId={params.painId} title={TITLE}>
      {(about) => <Pattern instead={params.instead} {...about} />}
    </ForPain>
  );
}
