import moment from 'moment';

import { placePhrase } from '@/services/pain/places';
import type { Exercise, ExerciseKind } from '@/types/exercise';
import type { DetectedLink } from '@/types/link';
import { MIN_EXERCISES, type Programme, type Session } from '@/types/programme';
import type { PainSummary } from '@/types/rank';
import type { Stamp } from '@/types/time';
import { listOf } from '@/utils/text';

import { unservedPains } from './choose';
import type { Concern, LevelChange } from './intensity';
import { matches, works } from './needs';
import type { Swap } from './review';
import { linkTreatedBy } from './score';
import { isFresh } from './session';

const PURPOSES: Record<ExerciseKind, string> = {
  breathing: 'Eases tension around',
  mobility: 'Brings easy movement to',
  'nerve-glide': 'Gently moves the nerve that runs through',
  isometric: 'Builds strength, with little movement, around',
  strength: 'Builds strength around',
  balance: 'Trains balance and control around',
  stretch: 'Eases tightness around',
};

export const phraseOf = (pains: readonly PainSummary[]) => listOf(pains.map(placePhrase));

/** Why an exercise was picked, and whether it works a place or helps it from next door. */
export function reasonFor(
  exercise: Exercise,
  pains: readonly PainSummary[],
  links: readonly DetectedLink[]
) {
  const worked = pains.filter((pain) => works(exercise, pain.regionCode));
  const helped = pains.filter(
    (pain) => matches(exercise, pain.regionCode) && !worked.includes(pain)
  );
  return [
    worked.length > 0 && `${PURPOSES[exercise.kind]} ${phraseOf(worked)}.`,
    linkTreatedBy(exercise, links) && 'Works both ends of a possible link.',
    helped.length > 0 && `Helps ${phraseOf(helped)} by working a nearby area.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const SOURCE_NOTES: Record<Programme['source'], string> = {
  model: 'Chosen by an AI model from exercises that suit your answers.',
  planner: 'Chosen by our built-in planner from exercises that suit your answers.',
  fallback:
    'The online planner gave no answer, so this device chose the best matches for you.',
};

/** Says why a programme is short, or leaves a place out. */
export function shortfallNote({
  exercises,
  pains,
}: Pick<Programme, 'exercises' | 'pains'>) {
  const unserved = unservedPains(exercises, pains);
  const why =
    'We left out those that do not suit your health answers or a very strong pain, and any that hurt twice. A physiotherapist can find others for you.';
  if (unserved.length > 0) {
    return `We have no safe exercise for ${phraseOf(unserved)} just now. ${why}`;
  }
  return exercises.length < MIN_EXERCISES
    ? `This programme has fewer exercises than usual. ${why}`
    : undefined;
}

export function swapNote({ from, to, why }: Swap) {
  if (why === 'level') {
    return to
      ? `At this level, "${to}" takes the place of "${from}".`
      : `To keep the session short at this level, we have taken out "${from}".`;
  }
  const reason =
    why === 'hurt'
      ? `"${from}" hurt twice`
      : `"${from}" does not suit your newest answers or pain`;
  return to
    ? `${reason}, so "${to}" takes its place.`
    : `${reason}, so we have taken it out.`;
}

export function levelTitle({ from, to }: LevelChange) {
  if (to === from) {
    return `You stay at level ${to}`;
  }
  return `${to > from ? 'Up' : 'Down'} to level ${to}`;
}

export function levelNote({ from, to, why }: LevelChange) {
  const gentler =
    to < from
      ? 'so the next session is gentler.'
      : 'and this is our gentlest level. Make each movement smaller, or skip what is too much.';
  return {
    'pain-rose': `Your pain is clearly higher than when this programme began, ${gentler}`,
    hard: `That felt too hard, ${gentler}`,
    easy:
      to > from
        ? 'That felt easy, and your pain is no higher than when this programme began, so the next session asks a little more.'
        : 'That felt easy, and you are at our highest level.',
    'easy-but-sore':
      'That felt easy, but your pain is a little higher than when this programme began, so we will not add more yet.',
    healing: 'We will ask for more once the sore part has had time to heal.',
    right: 'That felt about right, so the next session is at the same level.',
  }[why];
}

const GO_GENTLY = 'Keep each movement small, and stop any that makes it worse.';

export const CONCERN_NOTES: Record<Concern, string> = {
  'very-strong':
    'Your pain is very strong. Rest from the exercises until it eases, and get medical advice if it does not.',
  'above-start': `Pain often flares, then settles. ${GO_GENTLY}`,
  'above-last': `Your pain is clearly higher than last time. ${GO_GENTLY}`,
  stopped:
    'You were right to stop when it hurt. We replace an exercise that hurts twice.',
};

/** "Monday 4 January", for a session that is no longer the one of the moment. */
export const lateDayOf = (session: Session, now: Stamp) =>
  isFresh(session, now) ? undefined : moment(session.date).format('dddd D MMMM');
