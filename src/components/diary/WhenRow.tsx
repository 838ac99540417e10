import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Fill, Inline, Text } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { SPACE } from '@/theme';
import type { Stamp } from '@/types/time';
import { dayAndTime, dayOf, stampOf } from '@/utils/dates';

import { WhenSheet } from './WhenSheet';

/** When it was, and the way to change that. With no stamp, it is now. */
export function WhenRow({ at, onChange }: { at?: Stamp; onChange(at?: Stamp): void }) {
  const today = useToday().date;
  const [choosing, setChoosing] = useState(false);
  const shown = at ?? stampOf(new Date());
  return (
    <Card flush>
      <Inline style={styles.row}>
        <Fill>
          <Text variant="strong" aria-live="polite">
            {dayAndTime(shown, today)}
          </Text>
        </Fill>
        <Button
          variant="link"
          label="Change"
          spokenLabel="Change the day or time"
          onPress={() => setChoosing(true)}
        />
      </Inline>
      {choosing && (
        <WhenSheet
          day={dayOf(shown)}
          onChoose={(chosen) => {
            setChoosing(false);
            onChange(chosen);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
