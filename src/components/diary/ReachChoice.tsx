import { reachChoices, reachOf } from '@/services/diary/reach';
import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';

import { OneOf } from './OneOf';

const NOWHERE = 'not at all';

interface Props {
  pain: Pick<Pain, 'regionCode' | 'travelsTo'>;
  route: readonly Place[];
  onChange(travelsTo: Place[]): void;
}

export function ReachChoice({ pain, route, onChange }: Props) {
  const choices = reachChoices(pain, route);
  return (
    <OneOf
      title="How far it travels"
      options={[NOWHERE, ...choices.map(({ name }) => name)]}
      chosen={reachOf(pain).name ?? NOWHERE}
      onChoose={(stop) =>
        onChange(choices.find(({ name }) => name === stop)?.travelsTo ?? [])
      }
    />
  );
}
