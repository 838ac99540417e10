import { z } from 'zod';

import { Button, Card, CheckRow, Inline, Notice, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { tagLabel, tagsToOffer, withTypedTag } from '@/services/diary/tags';
import { changeDay, useRecentDaysQuery } from '@/store/slices/diary';
import type { DiaryDay } from '@/types/diary';

import { AboutDay } from './AboutDay';

const BAD_DAY = 'A bad day';
const formSchema = z.object({
  tags: z.string().array(),
  typedTag: z.string(),
  note: z.string(),
  bad: z.boolean(),
});

/** A day's tags and note, to read or to put right. An unsaved change waits for that day. */
export function DayNotes({
  said: { day, tags, note, bad },
  today,
}: {
  said: DiaryDay;
  today: string;
}) {
  const dispatch = useAppDispatch();
  const offered = tagsToOffer(useRecentDaysQuery(today).data ?? []);
  const [form, setForm] = useDraft(`day-${day}`, formSchema);
  const { run, busy, error } = useAction();

  if (!form) {
    const labels = [...(bad ? [BAD_DAY] : []), ...tags.map(tagLabel)];
    return (
      <Card>
        {labels.length > 0 && <Text variant="strong">{labels.join(' · ')}</Text>}
        {!!note && <Text>{note}</Text>}
        <Inline>
          <Button
            variant="link"
            label={
              labels.length > 0 || note ? 'Change tags or note' : 'Add tags or a note'
            }
            onPress={() => setForm({ tags, note, bad, typedTag: '' })}
          />
        </Inline>
      </Card>
    );
  }
  const save = () =>
    run(async () => {
      await dispatch(
        changeDay(day, () => ({
          tags: withTypedTag(form.tags, form.typedTag, offered),
          note: form.note.trim(),
          bad: form.bad,
        }))
      );
      setForm(undefined);
    });
  return (
    <Card>
      <CheckRow
        label={BAD_DAY}
        checked={form.bad}
        onChange={(checked) => setForm({ ...form, bad: checked })}
      />
      <AboutDay
        value={form}
        offered={offered}
        onChange={(part) => setForm({ ...form, ...part })}
      />
      <Notice tint="danger">{error}</Notice>
      <Button label="Save" busy={busy} onPress={save} />
      <Button variant="link" label="Discard changes" onPress={() => setForm(undefined)} />
    </Card>
  );
}
