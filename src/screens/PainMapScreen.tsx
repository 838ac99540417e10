import {
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';

import { Notice, Screen } from '@/components/common';
import { AnalyseButton } from '@/components/pain/AnalyseButton';
import { MapCard } from '@/components/pain/MapCard';
import { PainChips } from '@/components/pain/PainChips';
import { PlaceSearch } from '@/components/pain/PlaceSearch';
import { DraftSheet } from '@/components/pain/sheet/DraftSheet';
import { usePainMap } from '@/components/pain/usePainMap';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';

const HELP =
  'Tap the body where it hurts. A rough tap is fine: you can move the mark next.\n\nSwipe sideways to turn the body, and pinch to look closer. The buttons do the same.\n\nSearch takes your own words, and lists every place.';

export function PainMapScreen({
  route,
}: StaticScreenProps<{ firstRun?: boolean } | undefined>) {
  const navigation = useNavigation();
  const { pains, slots, limit, view, setView, message, error, open, remove, onSaved } =
    usePainMap();
  const [searching, setSearching] = useState(false);
  const { short, largeText } = useLayoutRoom();
  const showMap = () => setSearching(false);
  usePreventRemove(searching, showMap);

  // Where the page scrolls, the figure would hide the chips and the message below the fold.
  const scrolls = short || largeText;
  const notice = (
    <Notice tint={message?.tint} action={message?.action}>
      {message?.text}
    </Notice>
  );
  const chips = (
    <PainChips
      slots={slots}
      limit={limit}
      onEdit={({ regionCode, side }) => open({ regionCode, side })}
      onRemove={remove}
    />
  );
  const beside =
    route.params?.firstRun && pains.length === 0
      ? { label: 'Later', onPress: navigation.goBack }
      : { label: 'History', onPress: () => navigation.navigate('History') };

  return (
    <DraftSheet pains={pains} onSaved={onSaved}>
      {searching ? (
        <PlaceSearch
          onBack={showMap}
          onPick={(match) => {
            showMap();
            open(match);
          }}
        />
      ) : (
        <Screen
          look="guided"
          title="Where does it hurt?"
          help={HELP}
          footer={
            <>
              <Notice tint="danger">{error}</Notice>
              {scrolls && notice}
              <AnalyseButton ready={pains.length > 0} beside={beside} />
            </>
          }
        >
          {scrolls && slots.length > 0 && chips}
          <MapCard
            pains={pains}
            limit={limit}
            notice={!scrolls && notice}
            view={view}
            onTurn={setView}
            onPick={({ site }, point) => open(site, point)}
            onSearch={() => setSearching(true)}
          />
          {!scrolls && chips}
        </Screen>
      )}
    </DraftSheet>
  );
}
