import { useState } from 'react';

import { Button, Card, DrawingView, Fill, Inline, Stack } from '@/components/common';
import { PatternCards } from '@/components/patterns/PatternCards';
import { useAppSelector } from '@/hooks/store';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { drawCropped } from '@/services/figure/drawings';
import { detectLinks } from '@/services/pain/links';
import { selectPains } from '@/store/slices/health';
import { useColours } from '@/theme';

import { LinkCards } from './LinkCards';
import { PainFigure } from './PainFigure';
import { PainWords } from './PainWords';

const CROP = { width: 132, height: 190 };
const NARROW_CROP = { width: 100, height: 150 };

/** What Analyse found: the pains on the figure, how they may be linked, and what they may be. */
export function Findings() {
  const pains = useAppSelector(selectPains);
  const catalogue = useCatalogue();
  const colours = useColours();
  const { largeText, narrow } = useLayoutRoom();
  const [full, setFull] = useState(false);
  if (pains.length === 0) {
    return null;
  }
  const links = catalogue && detectLinks(pains, catalogue.links);
  const crop = narrow ? NARROW_CROP : CROP;
  const cropped =
    !full &&
    !largeText &&
    drawCropped(pains, links ?? [], colours, crop.width, crop.height);
  const words = <PainWords pains={pains} full={full} />;

  return (
    <Stack>
      <Card>
        {cropped ? (
          <Inline gap="m">
            <DrawingView drawing={cropped} style={crop} />
            <Fill>{words}</Fill>
          </Inline>
        ) : (
          <>
            <PainFigure pains={pains} links={links} />
            {words}
          </>
        )}
        <Button
          variant="link"
          label={full ? 'Hide details' : 'Details and clinical words'}
          onPress={() => setFull(!full)}
        />
      </Card>
      {links && pains.length > 1 && <LinkCards links={links} />}
      <PatternCards />
    </Stack>
  );
}
