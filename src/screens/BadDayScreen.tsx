import { useNavigation } from '@react-navigation/native';

import { Button, Card, Group, Notice, Row, Screen, Text } from '@/components/common';
import { Bullets } from '@/components/health/Bullets';
import { MeasureCard } from '@/components/health/MeasureCard';
import { TopMeasure } from '@/components/health/TopMeasure';
import { useStartSession } from '@/components/programme/useStartSession';
import { useAppSelector } from '@/hooks/store';
import { usePlan } from '@/hooks/usePlan';
import { isWarning } from '@/services/health/card';
import { placeLabel } from '@/services/pain/places';
import { painRose } from '@/services/pain/rise';
import { chipLabel } from '@/services/pain/words';
import { adviceFor } from '@/services/patterns/advice';
import { leadingPattern } from '@/services/patterns/rank';
import { highestIntensity } from '@/services/programme/needs';
import { selectBlocked, selectPerson, selectUrgency } from '@/store/slices/health';
import { selectActiveProgramme } from '@/store/slices/programme';

/** Safe whatever the cause turns out to be. */
const WHILE_WAITING = [
  'Rest in the position that is easiest, and change it now and then',
  'Ask a pharmacist or doctor before you take more painkillers',
  'Do not stretch, rub or heat the place until you have been seen',
];

/** What eases each bad pain now, and a gentler session. */
export function BadDayScreen() {
  const navigation = useNavigation();
  const person = useAppSelector(selectPerson);
  const blocked = useAppSelector(selectBlocked);
  const isEmergency = useAppSelector(selectUrgency) === 'emergency';
  const hasExercises = Boolean(useAppSelector(selectActiveProgramme)?.exercises.length);
  const { standing } = usePlan();
  // A bad day is when people reach for a painkiller.
  const warning = standing?.measures.find(isWarning);
  const { start, busy, error } = useStartSession('gentle');
  const worst = highestIntensity(person.pains);
  const bad = person.pains
    .filter(
      ({ intensity, scores }) =>
        !painRose(worst, intensity) ||
        painRose(intensity, scores[scores.length - 2]?.painNow ?? 10)
    )
    .sort((a, b) => b.intensity - a.intensity);
  const comforts = blocked
    ? [{ title: 'While you wait to be seen', lines: WHILE_WAITING }]
    : bad.map((pain) => ({
        title: chipLabel(pain),
        lines: adviceFor(leadingPattern(pain, person), pain, person).easesNow,
      }));

  return (
    <Screen
      title="Getting through today"
      footer={
        hasExercises &&
        !blocked &&
        !standing?.resting && (
          <>
            <Notice tint="danger">{error}</Notice>
            <Button label="Start a gentler session" busy={busy} onPress={start} />
          </>
        )
      }
    >
      {blocked && <TopMeasure />}
      {!isEmergency &&
        comforts.map(({ title, lines }) => (
          <Card
            key={title}
            strip={{ tint: 'go', icon: 'hand-heart-outline', label: 'What eases it now' }}
          >
            <Text variant="section" heading={2}>
              {title}
            </Text>
            <Bullets lines={lines} />
          </Card>
        ))}
      {warning && <MeasureCard measure={warning} />}
      {!blocked && (
        <Card>
          <Text variant="section" heading={2}>
            Tomorrow
          </Text>
          <Text>
            We will ask how it is. If it keeps getting worse, or is no easier in a week,
            ask a doctor. If you cannot bear it, ask today.
          </Text>
        </Card>
      )}
      <Group>
        {!blocked &&
          bad.map((pain) => (
            <Row
              key={pain.id}
              icon="pill"
              label="Pain relief"
              value={placeLabel(pain)}
              onPress={() => navigation.navigate('PainRelief', { painId: pain.id })}
            />
          ))}
        <Row
          icon="comment-alert-outline"
          label="Something new or worse?"
          onPress={() => navigation.navigate('CheckIn')}
        />
      </Group>
    </Screen>
  );
}
