import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { Button, Group, Notice, Row, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { DayStep } from '@/components/plan/DayStep';
import { usePlanAction } from '@/components/plan/usePlanAction';
import { VisitResults } from '@/components/plan/VisitResults';
import { WhatItIs } from '@/components/plan/WhatItIs';
import { withPlan, type PlanProps } from '@/components/plan/withPlan';
import { useAppDispatch } from '@/hooks/store';
import { useDraft } from '@/hooks/useDraft';
import { bookingWith } from '@/services/plan/visits';
import { visitTitle } from '@/services/plan/words';
import { changeVisit, deleteVisit, finishVisit } from '@/store/slices/plan/visits';
import { visitStorySchema, type Clinician, type VisitStory } from '@/types/plan';

const TITLE = 'After your visit';
const draftSchema = visitStorySchema.extend({ note: z.string() }).partial();

/** With an `id`, it corrects a visit that was told before. */
type Props = StaticScreenProps<{ clinician: Clinician; id?: string }>;

function VisitDone({
  route: {
    params: { clinician, id },
  },
  standing: { plan, person },
  today,
}: Props & PlanProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { save, busy, error } = usePlanAction();
  const [draft, setDraft] = useDraft(`visit-${id ?? clinician}`, draftSchema);
  const [doing, setDoing] = useState<'day' | 'delete'>();
  const close = () => setDoing(undefined);

  const visit = id
    ? plan.appointments.find((one) => one.id === id)
    : bookingWith(plan, clinician);
  const story: VisitStory = {
    day: visit?.day && visit.day < today ? visit.day : today,
    results: visit?.results ?? [],
    note: visit?.note ?? '',
    ...draft,
  };
  const change = (changed: Partial<VisitStory>) => setDraft({ ...draft, ...changed });
  const fault = visitStorySchema.safeParse(story).error?.issues[0]?.message;

  function choose(day: string) {
    change({ day });
    close();
  }

  function leave() {
    setDraft(undefined);
    // The booking's own screen may lie beneath this one, and has nothing left to show.
    navigation.dispatch(({ routes }) =>
      StackActions.pop(routes.some(({ name }) => name === 'Visit') ? 2 : 1)
    );
  }

  if (doing === 'day') {
    return (
      <DayStep
        question="When did you go?"
        first={story.day}
        max={today}
        onChoose={choose}
        onClose={close}
      />
    );
  }
  return (
    <Screen
      look="guided"
      title={TITLE}
      scrollKey={clinician}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Button
            label="Save"
            busy={busy}
            disabled={fault !== undefined}
            onPress={() =>
              save(id ? changeVisit(id, story) : finishVisit(clinician, story), leave)
            }
          />
        </>
      }
    >
      <Group>
        <Row
          label={visitTitle({ clinician, day: story.day }, today)}
          value="Change the day"
          onPress={() => setDoing('day')}
        />
      </Group>
      {clinician !== 'pharmacist' && <WhatItIs pains={person.pains} />}
      <VisitResults story={story} fault={fault} onChange={change} />
      {id && (
        <Button
          variant="link"
          label="Delete this visit"
          onPress={() => setDoing('delete')}
        />
      )}
      {id && doing === 'delete' && (
        <ConfirmDelete
          title="Delete this visit?"
          message="The advice to go comes back if it still applies."
          label="Delete"
          onDelete={() => dispatch(deleteVisit(id)).then(leave)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export const VisitDoneScreen = withPlan<Props>(TITLE, VisitDone);
