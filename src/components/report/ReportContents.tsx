import { Group, Row } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { chipLabel } from '@/services/pain/words';
import {
  selectFlagReport,
  selectMeasures,
  selectPains,
  selectQuestionnaireDone,
} from '@/store/slices/health';
import { selectActiveProgramme, selectCurrentPain } from '@/store/slices/programme';
import { countOf } from '@/utils/text';

/** What the PDF will hold, so that nobody shares more than they meant to. */
export function ReportContents() {
  const pains = useAppSelector(selectPains);
  const flags = useAppSelector(selectFlagReport);
  const answered = useAppSelector(selectQuestionnaireDone);
  const measures = useAppSelector(selectMeasures);
  const programme = useAppSelector(selectActiveProgramme);
  const hasScores = useAppSelector(selectCurrentPain) !== undefined;
  const warnings = flags.filter(
    ({ status }) => status === 'present' || status === 'cleared'
  );

  return (
    <Group title="What goes in it">
      <Row
        icon="human"
        label="Your pain map and notes"
        value={pains.map(chipLabel).join('\n') || 'No pain is marked'}
      />
      <Row
        icon="flag-outline"
        label="Warning signs"
        value={`${warnings.length || 'None'} reported`}
      />
      <Row
        icon="clipboard-check-outline"
        label="Measures"
        value={`${measures.length || 'None'} suggested`}
      />
      <Row
        icon="heart-pulse"
        label="Health answers"
        value={answered ? 'All of them, with any about your mood' : 'Those given so far'}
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
        value={hasScores ? 'From your first score to your latest' : 'No scores yet'}
      />
    </Group>
  );
}
