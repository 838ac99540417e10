// Plays a case through the app's own record: day 0, then its events.
import { recordAnswers } from '@/services/health/record/answers';
import { causesOf } from '@/services/health/record/causes';
import { applyCheckIn } from '@/services/health/record/checkIn';
import { causesToReconfirm } from '@/services/health/record/checkInDue';
import {
  correctAnswers,
  correctFacts,
  disownPain,
  takeBackTick,
} from '@/services/health/record/corrections';
import { dismissFindings } from '@/services/health/record/dismissals';
import { advanceLife } from '@/services/health/record/life';
import { personNow } from '@/services/health/record/person';
import { standingOf } from '@/services/health/record/standing';
import { EMPTY_RECORD } from '@/services/health/record/stored';
import { removePain, scorePains } from '@/services/pain/changes';
import { newestWith } from '@/services/pain/facts';
import { overlaps, placeKey } from '@/services/pain/places';
import { RED_FLAG_IDS } from '@/types/health';
import type { Life, LifeChange } from '@/types/person';
import type { Place } from '@/types/region';
import { lastOf } from '@/utils/collections';
import { DAY_MS } from '@/utils/dates';

import { asInTheApp, withParentAnswers, withParentSign } from './asAsked';
import type { Case, CaseEvent } from './caseFile';
import { recordAfterClearance } from './storyClearance';
import { markPain, sheetFor } from './storySheet';

/** A Monday noon. A story reads the same whenever and wherever it is run. */
const START = Date.parse('2027-01-04T12:00:00Z');

const timeOf = (day: number, second = 0) =>
  new Date(START + day * DAY_MS + second * 1000).toISOString();

function painAt(life: Life, place: Place) {
  const pain = personNow(life).pains.find((one) => overlaps(one, place));
  if (!pain) {
    throw new Error(`no pain is marked at "${placeKey(place)}"`);
  }
  return pain;
}

function changeFor(life: Life, event: CaseEvent, formId: string): LifeChange {
  const { record } = life;
  const { answers, remove, score, clearance, checkIn, takeBack, dismiss, correction } =
    event;
  if (remove) {
    const { id } = painAt(life, remove);
    const change = { record, facts: removePain(life, formId, id) };
    return correction
      ? { ...change, record: disownPain(advanceLife(life, change), id) }
      : change;
  }
  if (score) {
    const scored = { painId: painAt(life, score).id, score: score.intensity };
    const wrong = newestWith(
      life.facts.filter(({ painId }) => painId === scored.painId),
      'score'
    );
    if (correction && wrong) {
      const put = [{ ...wrong, ...scored }];
      return { record: correctFacts(record, put), facts: { put, drop: [] } };
    }
    return { record, facts: scorePains(life, formId, [scored]) };
  }
  if (answers) {
    const all = withParentAnswers(answers);
    // A yes to a red flag is a new report, even if the last answer was yes.
    const redFlags = RED_FLAG_IDS.filter((id) => all[id]);
    return {
      record: correction
        ? correctAnswers(life, all)
        : applyCheckIn(life, { formId, redFlags, answers: all, isUnfinished: true }),
    };
  }
  if (checkIn) {
    const [first] = personNow(life).pains;
    const signs = checkIn.signs.flatMap((told) =>
      withParentSign(told.sign).map((sign) => ({
        sign,
        painId: 'side' in told ? painAt(life, told).id : first?.id,
      }))
    );
    const reconfirmed = causesToReconfirm(life).map((cause) => ({
      cause,
      isTrue: checkIn.stillTrue,
    }));
    return { record: applyCheckIn(life, { ...checkIn, formId, signs, reconfirmed }) };
  }
  if (takeBack) {
    const [cause] =
      'answer' in takeBack ? [takeBack] : causesOf({ answers: [], signs: [takeBack] });
    return { record: cause ? takeBackTick(life, cause) : record };
  }
  if (dismiss) {
    const card = standingOf(life).measures.find(({ findings }) =>
      findings.some(({ code }) => code === dismiss)
    );
    if (!card) {
      throw new Error(`no card shows for "${dismiss}"`);
    }
    return { record: dismissFindings(life, card.findings) };
  }
  return { record: clearance ? recordAfterClearance(life, clearance, formId) : record };
}

/** The person's life after the last event, and the signs that they were never shown. */
export function playStory(
  { answers: given, pains, feedback, events }: Case,
  label: string
) {
  const lastDay = lastOf(events)?.day ?? 0;
  const answers = withParentAnswers(given);
  const shown = asInTheApp(pains, answers);
  const notAsked = new Set(shown.notAsked);
  let life: Life = {
    record: { ...EMPTY_RECORD, lastCheckIn: timeOf(0) },
    facts: [],
    feedback: [...feedback]
      .sort((a, b) => b.daysAgo - a.daysAgo)
      .map(({ daysAgo, painNow }) => ({ createdAt: timeOf(lastDay - daysAgo), painNow })),
    now: timeOf(0),
  };
  life = advanceLife(life, { record: recordAnswers(life, answers) });
  for (const [index, pain] of shown.pains.entries()) {
    life = advanceLife(life, sheetFor(life, pain, `pain-${index}`));
  }
  for (const [index, event] of events.entries()) {
    const [now, formId] = [
      { ...life, now: timeOf(event.day, index + 1) },
      `event-${index}`,
    ];
    try {
      life = advanceLife(
        now,
        markPain(now, event, formId, notAsked) ?? changeFor(now, event, formId)
      );
    } catch (error) {
      throw new Error(`${label}: events[${index}]: ${(error as Error).message}`);
    }
  }
  return { life, notAsked: [...notAsked] };
}
