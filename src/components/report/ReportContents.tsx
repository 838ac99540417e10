import { Group, Row } from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import { useAppSelector } from '@/hooks/store';
import { usePlan } from '@/hooks/usePlan';
import { chipLabel } from '@/services/pain/words';
import { selectBlocked, selectPains } from '@/store/slices/health';
import { selectSharedHealth } from '@/store/slices/health/shared';
import { selectActiveProgramme, selectCurrentPain } from '@/store/slices/programme';
import { keysOf } from '@/utils/collections';
import { countOf } from '@/utils/text';

const lines = (items: string[]) => items.join('\n');

/** What the PDF will hold, so that nobody shares more than they meant to. */
export function ReportContents({ withMood }: { withMood: boolean }) {
  const plan = usePlan().standing?.plan;
  const pains = useAppSelector(selectPains);
  const { answers, flags, measures, dismissed } = useAppSelector((state) =>
    selectSharedHealth(state, withMood, plan)
  );
  const paused = useAppSelector(selectBlocked);
  const programme = useAppSelector(selectActiveProgramme);
  const hasScores = useAppSelector(selectCurrentPain) !== undefined;
  const warnings = flags.filter(
    ({ status }) => status === 'present' || status === 'cleared'
  );
  const yeses = keysOf(QUESTIONS)
    .filter((id) => answers[id] === true)
    .map((id) => `Yes: ${QUESTIONS[id].clinical}`);

  return (
    <Group title="What goes in it">
      <Row
        icon="human"
        label="Your pain map, patterns and notes"
        value={lines(pains.map(chipLabel)) || 'No pain is marked'}
      />
      <Row
        icon="flag-outline"
        label="Warning signs"
        value={
          lines([
            ...warnings.map(({ label, status }) =>
              status === 'cleared' ? `${label}, since cleared` : label
            ),
            ...(paused ? ['Exercise is paused'] : []),
          ]) || 'None reported'
        }
      />
      <Row
        icon="clipboard-check-outline"
        label="Measures"
        value={
          lines([...measures, ...dismissed].map(({ title }) => title)) || 'None suggested'
        }
      />
      <Row
        icon="calendar-check-outline"
        label="Your plan"
        value={
          plan && Object.values(plan).flat().length > 0
            ? 'Your goals, what you have tried, and your visits with their questions and notes'
            : 'Nothing in it yet'
        }
      />
      <Row
        icon="heart-pulse"
        label="Health answers"
        value={lines([countOf(Object.keys(answers).length, 'answer'), ...yeses])}
      />
      <Row
        icon="run"
        label="Programme"
        value={
          programme
            ? `${countOf(programme.exercises.length, 'exercise')}, level ${
                programme.intensityLevel
              }`
            : 'None yet'
        }
      />
      <Row
        icon="chart-line"
        label="Pain chart"
        value={
          hasScores
            ? 'A line for each place, and any tag or time of day that stands out'
            : 'No scores yet'
        }
      />
    </Group>
  );
}
