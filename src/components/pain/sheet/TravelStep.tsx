import { useState } from 'react';

import { Button, Inline, Pill, Prompt, SheetPage } from '@/components/common';
import { shownPlace } from '@/services/pain/draft';
import { covers, placeKey, placeLabel, PLACES } from '@/services/pain/places';
import { reaches, withTravelToggled } from '@/services/pain/revise';

import type { StepProps } from './steps';

/** The body is above the sheet. The list is the way in for screen readers and keyboards. */
export function TravelStep({ values, change, go }: StepProps) {
  const [listed, setListed] = useState(false);
  const source = shownPlace(values);
  return (
    <SheetPage
      footer={
        <Inline wrap>
          <Button
            variant="outline"
            label={listed ? 'Body' : 'List'}
            onPress={() => setListed(!listed)}
          />
          <Button label="Done" onPress={() => go()} style={MAIN} />
        </Inline>
      }
    >
      <Prompt question="Where does it travel?" hint="Tap each place that it reaches." />
      {listed && (
        <Inline wrap>
          {PLACES.filter((place) => place.side !== 'both' && !covers(source, place)).map(
            (place) => (
              <Pill
                key={placeKey(place)}
                role="checkbox"
                label={placeLabel(place)}
                selected={reaches(values, place)}
                onPress={() => change(withTravelToggled(values, place))}
              />
            )
          )}
        </Inline>
      )}
    </SheetPage>
  );
}

const MAIN = { flexGrow: 1 };
