import type { Details, Effect } from '@/types/search';
import { unique } from '@/utils/collections';

import type { Word } from './spelling';

/** "Rest and heat help": the effect that is named straight after a run of circumstances. */
function effectNamedAfter(words: Word[], at: number) {
  for (let next = at + 1; next < words.length; next++) {
    const { text, fixed, phrase } = words[next] ?? {};
    if (phrase?.after || !(fixed || text === 'and' || text === 'or')) {
      return words[next - 1]?.fixed ? phrase?.before : undefined;
    }
  }
  return undefined;
}

/** Gives each phrase what it states. An effect holds until the next, or the sentence's end. */
export function withDetails(words: Word[]): Word[] {
  let effect: Effect = 'worse';
  return words.map((word, at) => {
    const { text, phrase, groups = [] } = word;
    effect = phrase?.after ?? (text === '.' ? 'worse' : effect);
    if (phrase?.says) {
      const { says } = phrase;
      return { ...word, details: typeof says === 'function' ? says(groups) : says };
    }
    if (phrase?.worse || phrase?.better) {
      const own = effectNamedAfter(words, at) ?? effect;
      return own === 'none' ? word : { ...word, details: phrase[own] };
    }
    return word;
  });
}

/** The one value that was stated. Two that disagree leave the question to the sheet. */
function agreed<T>(values: (T | undefined)[]) {
  const stated = unique(values.filter((value) => value !== undefined));
  return stated.length === 1 ? stated[0] : undefined;
}

function listed<T>(lists: (T[] | undefined)[]) {
  const items = unique(lists.flatMap((list) => list ?? []));
  return items.length > 0 ? items : undefined;
}

/** All that was said of one pain. The first type is the type, and any other a second feeling. */
export function combined(all: Details[]): Details {
  const each = <K extends keyof Details>(key: K) => all.map((details) => details[key]);
  const types = unique(each('painType').filter((type) => type !== undefined));
  const [painType = types[0], ...others] = types.filter((type) => type !== 'radiating');
  const duration = {
    durationWeeks: agreed(each('durationWeeks')),
    durationDays: agreed(each('durationDays')),
  };
  const details: Details = {
    allOver: agreed(each('allOver')),
    painType,
    qualities: listed([others, ...each('qualities')]),
    intensity: agreed(each('intensity')),
    depth: agreed(each('depth')),
    ...(!Object.values(duration).includes(undefined) && duration),
    course: agreed(each('course')),
    began: agreed(each('began')),
    triggers: listed(each('triggers')),
    timesOfDay: listed(each('timesOfDay')),
    easedBy: listed(each('easedBy')),
    travelsTo: each('travelsTo').find(Boolean),
  };
  return Object.fromEntries(
    Object.entries(details).filter(([, value]) => value !== undefined)
  );
}
