import {
  Fragment,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, ProgressDots, Sheet, SheetBar, Text } from '@/components/common';
import { Offstage } from '@/components/common/Offstage';
import { Pager, type PagerHandle } from '@/components/common/Pager';
import { PainSigns } from '@/components/health/PainSigns';
import { REGIONS } from '@/config/regions';
import {
  movedTo,
  routeOf,
  shownPlace,
  stepAfter,
  stepBefore,
} from '@/services/pain/draft';
import { displacedBy } from '@/services/pain/entry';
import { placeTitle, samePlace } from '@/services/pain/places';
import { SPACE } from '@/theme';
import { painSchema, type Pain } from '@/types/pain';
import type { PainDraft, SheetStep } from '@/types/painDraft';

import { BodyInView } from './BodyInView';
import { LeaveStep } from './LeaveStep';
import { LockedStep } from './LockedStep';
import { Question } from './Question';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './steps';
import { useSavePain } from './useSavePain';
import { useSheetForm } from './useSheetForm';

interface Props {
  /** False while it waits unseen. */
  open: boolean;
  start: PainDraft;
  /** What is on the map already. */
  pains: readonly Pain[];
  onDraft(draft: PainDraft): void;
  onClose(): void;
}

/** One pain, one question at a time. */
export function DescriptorSheet({ open, start, pains, onDraft, onClose }: Props) {
  const form = useSheetForm(start, onDraft);
  const { values, position, move } = form;
  const { step, editing } = position;
  const pager = useRef<PagerHandle>(null);
  const [leaving, setLeaving] = useState(false);
  const { error, unlocked, hasFlag, finish, keepOnly, signsProps } = useSavePain({
    pains,
    position,
    onSaved: onClose,
    remember(change) {
      move(change);
      // A flag opens the doctor screen at once, which closes the sheet before its next effect.
      onDraft({ ...position, ...change, values });
    },
  });
  const pain = painSchema.safeParse(values).data;
  const place = shownPlace(values);
  const replaced = values.side
    ? displacedBy(pains, place).filter((other) => !editing || !samePlace(other, editing))
    : [];

  const saveWaiting = useEffectEvent(() => pain && step === 'locked' && finish(pain));
  useEffect(() => void (unlocked && saveWaiting()), [unlocked]);

  function go(to: SheetStep, answers?: Partial<Pain>) {
    if (form.canLeave()) {
      startTransition(() => {
        pager.current?.turnTo(to);
        move(movedTo(to));
        if (answers) {
          form.change(answers);
        }
      });
    }
  }

  const stay = () => setLeaving(false);
  const before = stepBefore(position);
  const back = leaving ? stay : before && (() => go(before));
  const untouched = () =>
    editing
      ? pains.some(
          (saved) => JSON.stringify(painSchema.parse(saved)) === JSON.stringify(pain)
        )
      : values.intensity === undefined && !position.route;
  function close() {
    if (pain && hasFlag && step !== 'locked') {
      // An urgent sign saves its pain, however the sheet is left.
      return finish(pain);
    }
    return untouched() && !position.typedTrigger && !position.ticked
      ? onClose()
      : setLeaving(true);
  }

  function page(at: SheetStep) {
    const goOn: StepProps['go'] = (to = stepAfter({ ...position, step: at }), answers) =>
      go(to, answers);
    if (pain && at === 'review') {
      return (
        <ReviewStep
          key={at}
          pain={pain}
          go={goOn}
          isChanged={editing !== undefined && !untouched()}
          onSave={(isCorrection) => {
            move({ isCorrection });
            goOn();
          }}
        />
      );
    }
    if (pain && at === 'signs') {
      return (
        <Fragment key={at}>
          {/* Other answers bring other signs, so the lists then start afresh. */}
          <PainSigns
            key={JSON.stringify(pain)}
            {...signsProps(pain)}
            onDone={(signs) => finish(pain, signs)}
          />
        </Fragment>
      );
    }
    if (pain && at === 'locked') {
      return (
        <LockedStep
          key={at}
          pain={pain}
          onReplace={() => keepOnly(pain)}
          onDiscard={onClose}
        />
      );
    }
    return (
      <Question
        key={at}
        step={at}
        form={form}
        like={pains.find((other) => !replaced.includes(other))}
        replaced={replaced}
        go={goOn}
      />
    );
  }

  const route = routeOf(position);
  const above = (
    <>
      <SheetBar onBack={back} onClose={close}>
        <Text
          variant="label"
          heading={1}
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          centred
        >
          {values.side ? placeTitle(place) : REGIONS[place.regionCode].name}
        </Text>
        {route.length > 2 && route.includes(step) && (
          <ProgressDots step={route.indexOf(step) + 1} total={route.length} />
        )}
      </SheetBar>
      <BodyInView form={form} />
    </>
  );

  return (
    <Sheet inline label="Describe your pain" onBack={back ?? close} above={above}>
      {error && (
        <View style={styles.error}>
          <Notice tint="danger">{error}</Notice>
        </View>
      )}
      <Offstage hidden={leaving}>
        <Pager
          ref={pager}
          page={page(step)}
          next={open ? page(stepAfter(position)) : null}
        />
      </Offstage>
      {leaving && (
        <LeaveStep
          title={editing ? 'Leave without saving?' : 'Leave this pain out?'}
          message={
            hasFlag
              ? 'It stays off the map. The advice to see a doctor stays.'
              : 'What you just entered will not be saved.'
          }
          onStay={stay}
          onDiscard={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.l },
});
