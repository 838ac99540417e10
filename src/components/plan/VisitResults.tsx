import { Card, CheckRow, Text, TextField } from '@/components/common';
import { RESULT_WORDS } from '@/config/plan/words';
import type { VisitStory } from '@/types/plan';
import { keysOf, toggled } from '@/utils/collections';

interface Props {
  story: VisitStory;
  fault?: string;
  onChange(changed: Partial<VisitStory>): void;
}

export const VisitResults = ({ story, fault, onChange }: Props) => (
  <>
    <Card>
      <Text variant="label" heading={2}>
        What came of it?
      </Text>
      {keysOf(RESULT_WORDS).map((result) => (
        <CheckRow
          key={result}
          label={RESULT_WORDS[result]}
          checked={story.results.includes(result)}
          onChange={() => onChange({ results: toggled(story.results, result) })}
        />
      ))}
    </Card>
    <Card>
      <TextField
        label="Anything else they said (optional)"
        multiline
        value={story.note}
        error={fault}
        onChangeText={(note) => onChange({ note })}
      />
    </Card>
  </>
);
