import moment from 'moment';

import {
  Button,
  Card,
  Fill,
  Group,
  Inline,
  Notice,
  Row,
  Stack,
  Text,
} from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { restoreMeasure, selectClearances } from '@/store/slices/health';
import type { Measure } from '@/types/finding';

export function DismissedMeasures({ measures }: { measures: Measure[] }) {
  const dispatch = useAppDispatch();
  const { run, error } = useAction();
  return measures.length === 0 ? null : (
    <Stack gap="s">
      <Text variant="label" heading={2}>
        Dismissed
      </Text>
      <Card>
        {measures.map((measure) => (
          <Inline key={measure.code}>
            <Fill>
              <Text>{measure.title}</Text>
            </Fill>
            <Button
              variant="link"
              label="Restore"
              spokenLabel={`Restore: ${measure.title}`}
              onPress={() => run(() => dispatch(restoreMeasure(measure)))}
            />
          </Inline>
        ))}
        <Notice tint="danger">{error}</Notice>
      </Card>
    </Stack>
  );
}

export function ClearedMeasures() {
  const clearances = useAppSelector(selectClearances);
  return clearances.length === 0 ? null : (
    <Group title="Checked by a clinician">
      {clearances.map(({ clearedAt, cards }, index) => (
        <Row
          key={index}
          icon="check-circle-outline"
          label={`Cleared on ${moment.parseZone(clearedAt).format('D MMMM YYYY')}`}
          value={cards.map(({ reason }) => reason).join(' ')}
        />
      ))}
    </Group>
  );
}
