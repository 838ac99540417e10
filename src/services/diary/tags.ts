import { DAY_TAGS } from '@/config/dayTags';
import type { DiaryDay } from '@/types/diary';
import { unique } from '@/utils/collections';

const MOST_OWN_TAGS = 6;

export const blankDay = (day: string): DiaryDay => ({
  day,
  tags: [],
  note: '',
  bad: false,
});

export const tagLabel = (tag: string) => DAY_TAGS.get(tag)?.label ?? tag;

/** Ours, then those of the person's own that they used last. */
export function tagsToOffer(days: readonly DiaryDay[]) {
  const own = unique(days.flatMap(({ tags }) => tags).reverse()).filter(
    (tag) => !DAY_TAGS.has(tag)
  );
  return [...DAY_TAGS.keys(), ...own.slice(0, MOST_OWN_TAGS).sort()];
}

/** Typing a tag that is on offer picks it, so that its days are counted together. */
export function withTypedTag(
  tags: readonly string[],
  typed: string,
  offered: readonly string[]
) {
  const words = typed.trim().replace(/\s+/g, ' ');
  const known = offered.find(
    (tag) => tagLabel(tag).toLowerCase() === words.toLowerCase()
  );
  return unique([...tags, known ?? words]).filter(Boolean);
}
