import { Badge, Card, Inline, Text } from '@/components/common';
import { minutesOf } from '@/services/programme/dose';
import { SOURCE_NOTES } from '@/services/programme/explain';
import type { Programme } from '@/types/programme';
import { countOf } from '@/utils/text';

export function DraftSummary({ draft }: { draft: Programme }) {
  return (
    <Card>
      <Text variant="section" heading={2} aria-live="polite">
        {countOf(draft.exercises.length, 'exercise')} for you
      </Text>
      <Inline gap="xs" wrap>
        <Badge label={`Level ${draft.intensityLevel} of 5`} />
        <Badge label={`About ${minutesOf(draft.exercises)} min a day`} tint="neutral" />
      </Inline>
      <Text tone="secondary">{SOURCE_NOTES[draft.source]}</Text>
    </Card>
  );
}
