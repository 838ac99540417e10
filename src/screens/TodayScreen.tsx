// The home screen: the body, the day's session, and the way to everything else.
import { useNavigation } from '@react-navigation/native';

import { BackupOffer } from '@/components/backup/BackupOffer';
import { Card, EmptyState, IconButton, Notice, Screen } from '@/components/common';
import { AfterBadDay } from '@/components/diary/AfterBadDay';
import { PainsNow } from '@/components/diary/PainsNow';
import { TopMeasure } from '@/components/health/TopMeasure';
import { PlanCard } from '@/components/plan/PlanCard';
import { CareNotes } from '@/components/programme/CareNotes';
import { HealthRows } from '@/components/programme/HealthRows';
import { MapNews } from '@/components/programme/MapNews';
import { SessionList } from '@/components/programme/SessionList';
import { Shortcuts } from '@/components/programme/Shortcuts';
import { StartButton } from '@/components/programme/StartButton';
import { TodayTiles } from '@/components/programme/TodayTiles';
import { useAppSelector } from '@/hooks/store';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { painIsBack } from '@/services/programme/intensity';
import { selectPhase } from '@/store/slices/account';
import { selectBlocked, selectPains } from '@/store/slices/health';
import {
  selectActiveProgramme,
  selectFeedbackSinceEntry,
} from '@/store/slices/programme';

export function TodayScreen() {
  const navigation = useNavigation();
  const { narrow } = useLayoutRoom();
  const programme = useAppSelector(selectActiveProgramme);
  const blocked = useAppSelector(selectBlocked);
  const pains = useAppSelector(selectPains);
  const isUpkeep = useAppSelector(selectPhase) === 'prevention';
  const feedback = useAppSelector(selectFeedbackSinceEntry);

  const mapPain = {
    label: 'Map your pain',
    onPress: () => navigation.navigate('PainMap'),
  };
  // It leads when it answers a session. Otherwise the body does.
  const news = !blocked && <MapNews />;
  const canStart = !blocked && Boolean(programme?.exercises.length);

  return (
    <Screen
      title="Today"
      action={
        <IconButton
          icon="cog-outline"
          label="Settings"
          small={narrow}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={canStart && <StartButton />}
      pinFooter
      scrollKey={`${feedback?.id} ${blocked} ${programme?.id}`}
    >
      {blocked && <TopMeasure />}
      {feedback && news}
      <Notice action={mapPain}>
        {isUpkeep &&
          feedback &&
          painIsBack(feedback.painNow) &&
          'Your pain seems to be back. A new map gives you a programme for it.'}
      </Notice>
      <AfterBadDay />
      {pains.length > 0 && <PainsNow pains={pains} />}
      {!feedback && news}
      {!programme && (
        <Card>
          <EmptyState
            icon="human-handsup"
            title="No programme yet — map your pain"
            message={
              pains.length > 0
                ? 'Check your map and press Analyse, and we will choose exercises for you.'
                : 'Show us where it hurts, and we will choose exercises for you.'
            }
            action={mapPain}
          />
        </Card>
      )}
      <PlanCard />
      {programme && <TodayTiles level={programme.intensityLevel} />}
      <HealthRows />
      <Shortcuts />
      <BackupOffer />
      {programme && !blocked && (
        <>
          <CareNotes programme={programme} />
          <SessionList />
        </>
      )}
    </Screen>
  );
}
