import { ProgressDots, Text } from '@/components/common';
import { REGIONS } from '@/config/regions';
import { routeOf, shownPlace } from '@/services/pain/draft';
import { placeTitle } from '@/services/pain/places';

import type { SheetForm } from './useSheetForm';

/** The place, and how far along its questions are. */
export function SheetTitle({ form: { values, position } }: { form: SheetForm }) {
  const route = routeOf(position);
  const step = route.indexOf(position.step) + 1;
  return (
    <>
      <Text
        variant="label"
        heading={1}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        centred
      >
        {values.side ? placeTitle(shownPlace(values)) : REGIONS[values.regionCode].name}
      </Text>
      {route.length > 2 && step > 0 && <ProgressDots step={step} total={route.length} />}
    </>
  );
}
