// The findings show at once, and the programme loads beneath them.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Inline, Notice, Screen, Stack } from '@/components/common';
import { TopMeasure } from '@/components/health/TopMeasure';
import { Findings } from '@/components/pain/Findings';
import { CareNotes } from '@/components/programme/CareNotes';
import { DraftSummary } from '@/components/programme/DraftSummary';
import { ExerciseCard } from '@/components/programme/ExerciseCard';
import { ExerciseSheet } from '@/components/programme/ExerciseSheet';
import { KeepProgramme } from '@/components/programme/KeepProgramme';
import { Planning } from '@/components/programme/Planning';
import { useDraftProgramme } from '@/components/programme/useDraftProgramme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useToday } from '@/hooks/useToday';
import { detectLinks } from '@/services/pain/links';
import { regenerationsLeft } from '@/services/programme/days';
import { reasonFor } from '@/services/programme/explain';
import {
  acceptDraft,
  regenerateDraft,
  selectAcceptNeedsUnlock,
} from '@/store/slices/generation';
import { selectBlocked } from '@/store/slices/health';
import { selectRegenerations } from '@/store/slices/programme';
import { SPACE } from '@/theme';
import type { Exercise } from '@/types/exercise';

const HELP =
  'Accept makes this your daily programme, in place of any that you have now. Regenerate gives you a different list, up to three times a day. Tap an exercise to see it, swap it or leave it out. The level then follows your feedback.';

export function PreviewScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { largeText } = useLayoutRoom();
  const catalogue = useCatalogue();
  const blocked = useAppSelector(selectBlocked);
  const needsUnlock = useAppSelector(selectAcceptNeedsUnlock);
  const left = regenerationsLeft(useAppSelector(selectRegenerations), useToday().date);
  const accepting = useAction();
  const regenerating = useAction();
  const { draft, error, reload } = useDraftProgramme(useIsFocused() && !accepting.busy);
  const [opened, setOpened] = useState<Exercise>();
  const list = useRef<FlashListRef<Exercise>>(null);

  const turnedDown = draft?.refused[draft.refused.length - 1];
  const isNew = ({ movementId }: Exercise) => turnedDown?.includes(movementId) === false;
  const firstNew = draft?.exercises.findIndex(isNew) ?? -1;
  useEffect(() => {
    if (firstNew >= 0) {
      void list.current?.scrollToIndex({ index: firstNew, viewPosition: 0.3 });
    }
  }, [draft?.id, firstNew]);

  const links = detectLinks(draft?.pains ?? [], catalogue?.links ?? []);
  const isWaiting = !draft && !blocked && !error && !accepting.busy;

  const accept = () =>
    needsUnlock
      ? navigation.navigate('Unlock', { reason: 'programme' })
      : accepting.run(async () => {
          await dispatch(acceptDraft());
          navigation.reset({ routes: [{ name: 'Tabs' }] });
        });

  const actions = !blocked && (
    <>
      <Notice tint="danger">{accepting.error ?? regenerating.error}</Notice>
      <Inline wrap>
        <Button
          label={`Regenerate (${left})`}
          spokenLabel={`Regenerate (${left}) left today`}
          variant="outline"
          disabled={!draft || left === 0}
          busy={regenerating.busy}
          onPress={() => regenerating.run(() => dispatch(regenerateDraft()))}
          style={styles.action}
        />
        <Button
          label="Accept"
          disabled={!draft?.exercises.length || regenerating.busy}
          busy={accepting.busy}
          onPress={accept}
          style={styles.action}
        />
      </Inline>
    </>
  );

  return (
    <Screen
      look="guided"
      title="Your programme"
      help={HELP}
      scroll={false}
      footer={!largeText && actions}
    >
      <FlashList
        ref={list}
        tabIndex={0}
        data={draft?.exercises}
        extraData={catalogue}
        keyExtractor={({ id }) => String(id)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack style={styles.spaced}>
            <Findings />
            <TopMeasure />
            {needsUnlock && <KeepProgramme />}
            <Notice>
              {blocked &&
                'We will choose your exercises once you have had medical advice.'}
            </Notice>
            {isWaiting && <Planning />}
            <Notice tint="danger" action={{ label: 'Try again', onPress: reload }}>
              {error}
            </Notice>
            {draft && draft.exercises.length > 0 && <DraftSummary draft={draft} />}
            {draft && <CareNotes programme={draft} />}
          </Stack>
        }
        renderItem={({ item, index }) => (
          <View style={styles.spaced}>
            <ExerciseCard
              exercise={item}
              number={index + 1}
              reason={reasonFor(item, draft?.pains ?? [], links)}
              isNew={isNew(item)}
              onOpen={setOpened}
            />
          </View>
        )}
        ListFooterComponent={
          <Stack style={styles.spaced}>
            <Notice tint="info">
              {left === 0 &&
                'You have regenerated three times today. You can again tomorrow.'}
            </Notice>
            {largeText && actions}
          </Stack>
        }
      />
      {opened && (
        <ExerciseSheet
          of="draft"
          exercise={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter },
  spaced: { paddingBottom: SPACE.m },
  action: { flexGrow: 1, paddingHorizontal: SPACE.m },
});
