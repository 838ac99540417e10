import { useState } from 'react';
import { View } from 'react-native';

import { BodyMap } from '@/components/bodymap/BodyMap';
import { CloseUp } from '@/components/bodymap/CloseUp';
import type { OnPick } from '@/components/bodymap/useFigureTap';
import { ViewPills } from '@/components/bodymap/ViewPills';
import { Card, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { shownPlace } from '@/services/pain/draft';
import { withTravelToggled } from '@/services/pain/revise';
import { makeStyles, RADIUS, SPACE } from '@/theme';

import type { SheetForm } from './useSheetForm';

function TravelMap({ values, position, change }: SheetForm) {
  const styles = useStyles();
  const [view, setView] = useState(position.view);
  const { intensity = 0, travelsTo } = values;
  return (
    <>
      <BodyMap
        testID="travel-map"
        view={view}
        marks={[{ ...shownPlace(values), intensity, travelsTo }]}
        onTurn={setView}
        onPick={({ site }) => change(withTravelToggled(values, site))}
      />
      <View style={styles.views}>
        <ViewPills view={view} onTurn={setView} />
      </View>
    </>
  );
}

/** The pain on the body as it is described, in whatever room the question leaves. */
export function BodyInView({ form }: { form: SheetForm }) {
  const styles = useStyles();
  const { short } = useLayoutRoom();
  const { values, position, change, move } = form;
  const { step, view, point } = position;

  const moveMark: OnPick = ({ site }, at) => {
    const staysBoth = values.side === 'both' && site.side !== 'centre';
    change(staysBoth ? { regionCode: site.regionCode } : site);
    move({ point: at });
  };
  const least = step === 'travel' ? 260 : step === 'type' ? 140 : short ? 0 : 120;

  return (
    <Card flush style={[styles.card, { minHeight: least + RADIUS.choice }]}>
      {step === 'travel' ? (
        <TravelMap {...form} />
      ) : (
        <CloseUp
          view={view}
          pain={{ ...(values.side && values), ...shownPlace(values) }}
          point={point}
          onPick={step === 'type' ? moveMark : undefined}
        />
      )}
      {step === 'type' && (
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.hint}>
          Tap to move the mark
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colours) => ({
  // Its foot lies under the sheet's round corners.
  card: {
    flex: 1,
    marginHorizontal: SPACE.gutter,
    marginBottom: -RADIUS.choice,
    paddingBottom: RADIUS.choice,
    borderRadius: RADIUS.choice,
    backgroundColor: colours.page,
  },
  views: {
    position: 'absolute',
    left: SPACE.s,
    bottom: RADIUS.choice + SPACE.s,
    maxWidth: '40%',
  },
  hint: {
    position: 'absolute',
    top: SPACE.s,
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
}));
