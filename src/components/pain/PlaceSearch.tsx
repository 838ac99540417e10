import { memo, useDeferredValue, useState } from 'react';

import { Group, Notice, Row, Screen, Text, TextField } from '@/components/common';
import { BODY_AREAS, REGIONS } from '@/config/regions';
import { placeLabel } from '@/services/pain/places';
import { searchPlaces, type PlaceMatch } from '@/services/pain/search';
import { matchSummary } from '@/services/pain/search/summary';
import { REGION_CODES } from '@/types/region';
import { keysOf } from '@/utils/collections';

const labelOf = ({ side, ...match }: PlaceMatch) =>
  side ? placeLabel({ ...match, side }) : REGIONS[match.regionCode].name;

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

/** The way in without the figure: type a word or a sentence, or pick from the list. */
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
        multiline
        submitBehavior="blurAndSubmit"
        label="Say where it hurts"
        placeholder="For example: left knee"
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => best && !note && matches.length === 1 && onPick(best)}
      />
      {!query && (
        <Text tone="secondary">
          A whole sentence saves you questions: “Sharp pain in my left knee for two weeks,
          worse on stairs, about a 5”.
        </Text>
      )}
      <Notice tint={note?.urgent ? 'danger' : 'info'}>
        {note && `${note.title}. ${note.body}`}
      </Notice>
      <Notice tint="neutral">
        {query.trim().length > 2 &&
          !best &&
          !note &&
          'No place matches those words. Try others, or pick from the list. If you feel very ill or unsafe, call your emergency number.'}
      </Notice>
      {best ? (
        <Group title="Places that fit">
          {matches.map((match, rank) => (
            <Row
              key={rank}
              label={labelOf(match)}
              value={matchSummary(match)}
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
