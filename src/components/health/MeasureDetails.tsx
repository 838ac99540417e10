import { Linking } from 'react-native';

import { Button, Inline, Notice, Stack, Text } from '@/components/common';
import { useAction } from '@/hooks/useAction';
import { blocks } from '@/services/health/urgency';
import type { Measure } from '@/types/finding';

import { Bullets } from './Bullets';

/** What did not fit on a measure's card, and its sources. */
export function MeasureDetails({ measure }: { measure: Measure }) {
  const { urgency, more, guideline, icdCode, link } = measure;
  const { run, error } = useAction('The page could not be opened on this device.');
  const sections = [
    // Urgent steps are never folded away.
    { heading: 'Also', lines: blocks(urgency) ? [] : more.steps },
    { heading: 'Why', lines: more.whys },
    { heading: 'What you told us', lines: more.told },
  ].filter(({ lines }) => lines.length > 0);
  return (
    <Stack>
      {sections.map(({ heading, lines }) => (
        <Stack key={heading} gap="xs">
          <Text variant="strong" heading={3}>
            {heading}
          </Text>
          <Bullets lines={lines} />
        </Stack>
      ))}
      <Text variant="caption" tone="secondary">
        Based on: {guideline}
        {icdCode && `. ICD-10 code for your clinician: ${icdCode}`}
      </Text>
      {link && (
        <Inline>
          <Button
            variant="link"
            label={link.label}
            icon="open-in-new"
            onPress={() => run(() => Linking.openURL(link.url))}
          />
        </Inline>
      )}
      <Notice tint="danger">{error}</Notice>
    </Stack>
  );
}
