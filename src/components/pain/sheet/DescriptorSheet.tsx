import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import { InlineSheet, SheetBar } from '@/components/common';
import { Offstage } from '@/components/common/Offstage';
import { Pager, type PagerHandle } from '@/components/common/Pager';
import { movedTo, stepAfter, stepBefore } from '@/services/pain/draft';
import { painSchema, type Pain } from '@/types/pain';
import type { PainDraft, SheetStep } from '@/types/painDraft';

import type { OnSaved } from '../usePainMap';
import { BodyInView } from './BodyInView';
import { LeaveStep } from './LeaveStep';
import { SheetError } from './SheetNotices';
import { SheetStepPage } from './SheetStepPage';
import { SheetTitle } from './SheetTitle';
import { useSavePain } from './useSavePain';
import { useSheetForm } from './useSheetForm';

interface Props {
  /** False while it waits unseen. */
  open: boolean;
  start: PainDraft;
  /** What is on the map already. */
  pains: readonly Pain[];
  onDraft(draft: PainDraft): void;
  onSaved: OnSaved;
  onClose(): void;
}

/** One pain, one question at a time. */
export function DescriptorSheet({
  open,
  start,
  pains,
  onDraft,
  onSaved,
  onClose,
}: Props) {
  const form = useSheetForm(start, onDraft);
  const { values, position, move } = form;
  const { step, editing } = position;
  const pager = useRef<PagerHandle>(null);
  const [leaving, setLeaving] = useState(false);
  const saver = useSavePain({
    pains,
    position,
    onSaved(...saved) {
      onSaved(...saved);
      onClose();
    },
    remember(change) {
      move(change);
      // A flag opens the doctor screen at once, which closes the sheet before its next effect.
      onDraft({ ...position, ...change, values });
    },
  });
  const pain = painSchema.safeParse(values).data;
  const { error, unlocked, hasFlag, finish } = saver;

  const saveWaiting = useEffectEvent(() => pain && step === 'locked' && finish(pain));
  useEffect(() => void (open && unlocked && saveWaiting()), [open, unlocked]);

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

  const page = (at: SheetStep) => (
    <SheetStepPage
      key={at}
      at={at}
      pain={pain}
      pains={pains}
      form={form}
      saver={saver}
      onDiscard={onClose}
      isChanged={at === 'review' && editing !== undefined && !untouched()}
      go={(to = stepAfter({ ...position, step: at }), answers) => go(to, answers)}
    />
  );
  const above = (
    <>
      <SheetBar onBack={back} onClose={close}>
        <SheetTitle form={form} />
      </SheetBar>
      <BodyInView form={form} />
    </>
  );

  return (
    <InlineSheet
      open={open}
      label="Describe your pain"
      onBack={back ?? close}
      above={above}
    >
      <SheetError error={error} />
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
    </InlineSheet>
  );
}
