import { memo, useDeferredValue, useState } from 'react';

import { Group, Notice, Row, Screen, TextField } from '@/components/common';
import { BODY_AREAS, REGIONS } from '@/config/regions';
import { placeLabel } from '@/services/pain/places';
import { searchPlaces, type PlaceMatch } from '@/services/pain/search';
import { REGION_CODES } from '@/types/region';
import { keysOf } from '@/utils/collections';
import { capitalise } from '@/utils/text';

const labelOf = ({ regionCode, side }: PlaceMatch) =>
  side ? placeLabel({ regionCode, side }) : REGIONS[regionCode].name;

const AllPlaces = memo(({ onPick }: Pick<Props, 'onPick'>) =>
  keysOf(BODY_AREAS).map((area) => (
    <Group key={area} title={BODY_AREAS[area]}>
      {REGION_CODES.filter((code) => REGIONS[code].area === area).map((regionCode) => (
        <Row
          key={regionCode}
          label={REGIONS[regionCode].name}
          onPress={() => onPick({ regionCode })}
        />
      ))}
    </Group>
  ))
);

interface Props {
  onPick(match: PlaceMatch): void;
  onBack(): void;
}

/** The way in without the figure: type a few words, or pick from the list. */
export function PlaceSearch({ onPick, onBack }: Props) {
  const [query, setQuery] = useState('');
  // The field shows first. The long list and the search's index follow it.
  const opened = useDeferredValue(true, false);
  const { matches, note } = opened ? searchPlaces(query) : { matches: [] };
  const [best] = matches;
  return (
    <Screen title="Find the place" onBack={onBack}>
      <TextField
        autoFocus
        label="Say where it hurts"
        placeholder="For example: left knee"
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => best && !note && matches.length === 1 && onPick(best)}
      />
      <Notice tint="info">
        {note && `${note.title.replace(/\.?$/, '.')} ${note.body}`}
      </Notice>
      <Notice tint="neutral">
        {query.trim().length > 2 &&
          !best &&
          !note &&
          'No place matches those words. Try others, or pick from the list.'}
      </Notice>
      {best ? (
        <Group title="Places that fit">
          {matches.map((match) => (
            <Row
              key={labelOf(match)}
              label={labelOf(match)}
              value={match.painType && capitalise(match.painType)}
              onPress={() => onPick(match)}
            />
          ))}
        </Group>
      ) : (
        opened && <AllPlaces onPick={onPick} />
      )}
    </Screen>
  );
}
