import { useState } from 'react';

import { BodyMap } from '@/components/bodymap/BodyMap';
import { ViewPills } from '@/components/bodymap/ViewPills';
import { Button, Fill, Inline, Pill, Prompt, SheetPage } from '@/components/common';
import { shownPlace } from '@/services/pain/draft';
import {
  overlaps,
  placeKey,
  placeLabel,
  PLACES,
  samePlace,
} from '@/services/pain/places';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import type { StepProps } from './steps';

export function TravelStep({
  values,
  change,
  go,
  startView,
}: StepProps & { startView: BodyView }) {
  const [view, setView] = useState(startView);
  const [listed, setListed] = useState(false);
  const source = shownPlace(values);
  const { travelsTo = [], intensity = 0 } = values;
  const isChosen = (place: Place) => travelsTo.some((other) => samePlace(other, place));
  const reachable = (place: Place) => place.side !== 'both' && !overlaps(place, source);

  function toggle(place: Place) {
    if (isChosen(place)) {
      change({ travelsTo: travelsTo.filter((other) => !samePlace(other, place)) });
    } else if (reachable(place)) {
      change({ travelsTo: [...travelsTo, place] });
    }
  }

  const pills = (
    <Inline wrap>
      {(listed ? PLACES.filter(reachable) : travelsTo).map((place) => (
        <Pill
          key={placeKey(place)}
          role="checkbox"
          label={placeLabel(place)}
          selected={isChosen(place)}
          onPress={() => toggle(place)}
        />
      ))}
    </Inline>
  );

  return (
    <SheetPage footer={<Button label="Done" onPress={() => go()} />}>
      <Prompt question="Where does it travel?" hint="Tap each place that it reaches." />
      <Inline wrap>
        {!listed && <ViewPills view={view} onTurn={setView} />}
        <Fill />
        <Pill
          icon={listed ? 'human' : 'format-list-bulleted'}
          label={listed ? 'Body' : 'List'}
          onPress={() => setListed(!listed)}
        />
      </Inline>
      {!listed && (
        <BodyMap
          testID="travel-map"
          view={view}
          marks={[{ ...source, intensity, travelsTo }]}
          onTurn={setView}
          onPick={({ site }) => toggle(site)}
        />
      )}
      {pills}
    </SheetPage>
  );
}
