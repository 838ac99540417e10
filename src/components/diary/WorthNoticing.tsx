import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button, Card, Inline, Stack, Text } from '@/components/common';
import { Bullets } from '@/components/health/Bullets';
import { RULES } from '@/config/health/rules';
import { useAppSelector } from '@/hooks/store';
import { useInView } from '@/hooks/useInView';
import { noticedFor } from '@/services/diary/noticedWords';
import { usePainDaysQuery, useRecentDaysQuery } from '@/store/slices/diary';
import { selectBlocked, selectMeasures, selectPerson } from '@/store/slices/health';
import type { PainNow } from '@/types/person';
import { lastOf } from '@/utils/collections';

/** Leads to the person's own measure. Where their answers gave none, its steps open here. */
function FittingMeasure({ ids, pain }: { ids: readonly string[]; pain: PainNow }) {
  const navigation = useNavigation();
  const person = useAppSelector(selectPerson);
  const [open, setOpen] = useState(false);
  const own = useAppSelector(selectMeasures).find(({ findings }) =>
    findings.some(({ code }) => ids.includes(code))
  );
  const rule = RULES.find(({ id }) => id === lastOf(ids));
  if (!rule) {
    return null;
  }
  const steps = rule.steps.filter(({ when }) => !when || when.test(person, pain));
  return (
    <>
      <Inline>
        <Button
          variant="link"
          icon={own ? 'chevron-right' : open ? 'chevron-up' : 'chevron-down'}
          label={(own ?? rule).title}
          onPress={() => (own ? navigation.navigate('Measures') : setOpen(!open))}
        />
      </Inline>
      {open && <Bullets lines={steps.map(({ text }) => text)} />}
    </>
  );
}

export function WorthNoticing({ today }: { today: string }) {
  const { pains } = useAppSelector(selectPerson);
  const blocked = useAppSelector(selectBlocked);
  const scored = usePainDaysQuery(today, useInView()).data;
  const tagged = useRecentDaysQuery(today, useInView()).data;
  const found = useMemo(
    () => scored && tagged && noticedFor(pains, scored, tagged),
    [pains, scored, tagged]
  );
  if (!found || pains.length === 0) {
    return null;
  }
  return (
    <Card strip={{ tint: 'info', icon: 'lightbulb-outline', label: 'Worth noticing' }}>
      {found.map(({ pain, place, words, measures }) => (
        <Stack key={place + words} gap="xs">
          <Text variant="label" heading={2}>
            {place}
          </Text>
          <Text>{words}</Text>
          {!blocked && <FittingMeasure ids={measures} pain={pain} />}
        </Stack>
      ))}
      <Text variant={found.length > 0 ? 'caption' : 'body'} tone="secondary">
        {found.length > 0
          ? 'These go together in your diary. That does not show that one causes the other.'
          : 'Nothing stands out yet. It takes a few weeks of scores, some in the morning and some later, with tags for your days.'}
      </Text>
    </Card>
  );
}
