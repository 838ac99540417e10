import { useState } from 'react';

import { Inline, Pill, TextField } from '@/components/common';
import { tagLabel, withTypedTag } from '@/services/diary/tags';
import { MAX_TAG_LENGTH, type DayForm } from '@/types/diary';
import { toggled, unique } from '@/utils/collections';

interface Props {
  value: DayForm;
  offered: readonly string[];
  onChange(part: Partial<DayForm>): void;
}

/** A day's tags and note. The two fields stay out of the way until they are wanted. */
export function AboutDay({ value: { tags, typedTag, note }, offered, onChange }: Props) {
  const [opened, setOpened] = useState<string[]>([]);
  const open = (field: string) => setOpened(unique([...opened, field]));
  const [tagging, noting] = [
    !!typedTag || opened.includes('tag'),
    !!note || opened.includes('note'),
  ];
  return (
    <>
      <Inline wrap gap="xs">
        {unique([...offered, ...tags]).map((tag) => (
          <Pill
            key={tag}
            role="checkbox"
            label={tagLabel(tag)}
            selected={tags.includes(tag)}
            onPress={() => onChange({ tags: toggled(tags, tag) })}
          />
        ))}
        {!tagging && <Pill icon="plus" label="My own" onPress={() => open('tag')} />}
        {!noting && <Pill icon="plus" label="Note" onPress={() => open('note')} />}
      </Inline>
      {tagging && (
        <TextField
          autoFocus={!typedTag}
          label="A tag of your own"
          placeholder="For example: gardening"
          maxLength={MAX_TAG_LENGTH}
          returnKeyType="done"
          value={typedTag}
          onFocus={() => open('tag')}
          onChangeText={(text) => onChange({ typedTag: text })}
          onSubmitEditing={() =>
            onChange({ tags: withTypedTag(tags, typedTag, offered), typedTag: '' })
          }
        />
      )}
      {noting && (
        <TextField
          multiline
          autoFocus={!note}
          label="A note on the day"
          value={note}
          onFocus={() => open('note')}
          onChangeText={(text) => onChange({ note: text })}
        />
      )}
    </>
  );
}
