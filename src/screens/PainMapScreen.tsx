import {
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';

import { Inline, Notice, Pill, Screen, Text } from '@/components/common';
import { AnalyseButton } from '@/components/pain/AnalyseButton';
import { MapCard } from '@/components/pain/MapCard';
import { PainChips } from '@/components/pain/PainChips';
import { PlaceSearch } from '@/components/pain/PlaceSearch';
import { DraftSheet } from '@/components/pain/sheet/DraftSheet';
import { usePainMap } from '@/components/pain/usePainMap';
import { useAppSelector } from '@/hooks/store';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { isSameSitting } from '@/services/pain/changes';
import { selectLife } from '@/store/slices/health';
import { lastOf } from '@/utils/collections';
import { dayAndTime } from '@/utils/dates';

const HELP =
  'Tap the body where it hurts. A rough tap is fine: you can move the mark next.\n\nSwipe sideways to turn the body, and pinch to look closer. The buttons do the same.\n\nSearch takes your own words, and lists every place.';

export function PainMapScreen({
  route,
}: StaticScreenProps<{ firstRun?: boolean } | undefined>) {
  const navigation = useNavigation();
  const { pains, view, setView, message, error, open, remove, clearMessage } =
    usePainMap();
  const [mode, setMode] = useState<'map' | 'search'>('map');
  const { short } = useLayoutRoom();
  const life = useAppSelector(selectLife);
  const newest = pains.length > 0 ? lastOf(life.facts) : undefined;
  const showMap = () => setMode('map');
  usePreventRemove(mode === 'search', showMap);

  if (mode === 'search') {
    return (
      <PlaceSearch
        onBack={showMap}
        onPick={(match) => {
          showMap();
          open(match);
        }}
      />
    );
  }

  // On a small screen the chips go first, or the figure would hide them below the fold.
  const figure = (
    <MapCard
      pains={pains}
      view={view}
      onTurn={setView}
      onPick={({ site }, point) => open(site, point)}
      onSearch={() => setMode('search')}
    />
  );

  const screen = (
    <Screen
      look="guided"
      title="Where does it hurt?"
      help={HELP}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Notice tint={message?.action ? 'neutral' : 'caution'} action={message?.action}>
            {message?.text}
          </Notice>
          <AnalyseButton
            ready={pains.length > 0}
            onLater={route.params?.firstRun && !newest ? navigation.goBack : undefined}
          />
        </>
      }
    >
      {!short && figure}
      {newest && (
        <PainChips
          pains={pains}
          onEdit={({ regionCode, side }) => open({ regionCode, side })}
          onRemove={remove}
        />
      )}
      {newest && !isSameSitting(newest, life) && (
        <>
          <Text variant="caption">{`Last marked: ${dayAndTime(
            newest.at,
            life.now
          )}`}</Text>
          <Inline wrap>
            <Pill
              icon="repeat"
              label="How is it now?"
              onPress={() => {
                clearMessage();
                navigation.navigate('QuickScore');
              }}
            />
            <Pill label="History" onPress={() => navigation.navigate('History')} />
          </Inline>
        </>
      )}
      {short && figure}
    </Screen>
  );
  return <DraftSheet pains={pains}>{screen}</DraftSheet>;
}
