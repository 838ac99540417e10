import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Button, Card, Screen, Text } from '@/components/common';
import { ForPain, type AboutPain } from '@/components/patterns/ForPain';
import { MedicineCard } from '@/components/patterns/MedicineCard';
import { Section } from '@/components/patterns/Section';
import { MEDICINE_STEPS, SAFE_USE } from '@/config/patterns/words/relief';
import { placeLabel } from '@/services/pain/places';
import { leadingPattern } from '@/services/patterns/rank';
import { reliefFor } from '@/services/patterns/relief';

const TITLE = 'Pain relief';
const HELP =
  'This is what guidelines suggest for pain like yours, less what your answers rule out. We cannot know everything about you, so a pharmacist has the last word.';

function Relief({ pain, person }: AboutPain) {
  const navigation = useNavigation();
  const relief = reliefFor(leadingPattern(pain, person), pain, person);
  const { toAsk, suggested, askFirst, avoid, notes, guideline } = relief;
  const isOffered = suggested.length + askFirst.length > 0;
  return (
    <Screen look="guided" title={TITLE} help={HELP}>
      <Text centred>{placeLabel(pain)}</Text>
      <MedicineCard kind="avoid" medicines={avoid} />
      {toAsk.length > 0 && (
        <Card>
          <Text variant="section" heading={2}>
            First, a safety check
          </Text>
          <Text>Some painkillers are not safe with certain illnesses or medicines.</Text>
          <Button
            label="Start the check"
            onPress={() => navigation.navigate('Question', { steps: toAsk })}
          />
        </Card>
      )}
      <MedicineCard kind="suggested" medicines={suggested} />
      <MedicineCard kind="askFirst" medicines={askFirst} />
      <Card>
        <Text variant="section" heading={2}>
          Check with a pharmacist
        </Text>
        <Text>
          {!isOffered &&
            toAsk.length === 0 &&
            'We have no painkiller to suggest for this. '}
          Tell them about all your medicines and illnesses before you take anything.
        </Text>
        <Section title="Good to know" lines={notes} />
        {isOffered && <Section title="To use it safely" lines={SAFE_USE} />}
        {guideline && (
          <Text variant="caption" tone="secondary">
            Based on: {guideline}
          </Text>
        )}
      </Card>
      {toAsk.length === 0 && (isOffered || avoid.length > 0) && (
        <Button
          variant="link"
          label="Redo the safety check"
          onPress={() => navigation.navigate('Question', { steps: MEDICINE_STEPS })}
        />
      )}
    </Screen>
  );
}

export function PainReliefScreen({ route }: StaticScreenProps<{ painId: string }>) {
  return (
    <ForPain painId={route.params.painId} title={TITLE}>
      {(about) => <Relief {...about} />}
    </ForPain>
  );
}
