import type { SignId } from '@/types/sign';

// Where each sign stands in a list. Whether it is asked at all follows from the rules.

/** One idea that holds several signs. They are spelt out when the list has room. */
export interface SignGroup {
  key: string;
  label: string;
  /** Its part of an outer group's hint. Left out, its own signs are named. */
  short?: string;
  parts: SignNode[];
}

/** A sign, a sign with the follow-ups that a tick opens, or a group. */
export type SignNode =
  | SignId
  | { sign: SignId; label?: string; followUps: SignNode[] }
  | SignGroup;

/** Too grave to hide in a group, so first to get a line of their own. */
export const STAND_APART: SignId[] = ['saddle-numbness', 'stroke-signs', 'sudden-severe'];

const group = (
  key: string,
  label: string,
  parts: SignNode[],
  short?: string
): SignGroup => ({ key, label, parts, short });
const maybeMigraine = (sign: SignId, ...others: SignId[]): SignNode => ({
  sign,
  followUps: [...others, 'usual-attack'],
});

const POWER = group(
  'power',
  'It has stopped working',
  ['cannot-use', 'lost-power'],
  'lost power'
);
const INJURY = {
  sign: 'after-injury',
  followUps: [
    group('break', 'It may be broken', ['deformed', 'snap', 'bone-tender']),
    POWER,
    'blackout-or-vomiting',
    'hard-impact',
  ],
} satisfies SignNode;
const WORSE: SignNode = { sign: 'getting-worse', followUps: ['worse-over-days'] };
const LOOK = group('look', 'The area looks or feels different', [
  'swollen',
  'hot-or-red',
  'cold-or-pale',
  'lump',
  'bone-tender',
  group(
    'skin',
    'The skin is marked or broken',
    ['rash', 'wound', 'skin-broken', 'big-bruise'],
    'a rash or wound'
  ),
]);
const USE = group('use', 'It is hard to move or use', [
  POWER,
  group(
    'walking',
    'Walking hurts',
    ['hurts-each-step', 'walking-cramp'],
    'trouble walking'
  ),
  'locks-or-gives-way',
  'jaw-locked',
  'agony-on-stretch',
  'morning-stiffness',
]);
const STILL = group('still', 'It hurts even when I keep that part still', [
  'sudden-severe',
  'unchanged-by-movement',
  'on-exertion',
  'with-meals',
  'waves-to-groin',
]);

const UNWELL = group('unwell', 'I feel unwell', [
  'faint-or-confused',
  maybeMigraine('sweaty-or-sick'),
  'run-down',
]);
const CHEST = group('chest', 'My chest is not right', [
  'breathless',
  'chest-pressure',
  'lasting-cough',
]);
const NERVES = group('nerves', 'Part of me is newly weak, numb or clumsy', [
  'limb-weakness',
  'unsteady',
  'both-legs',
  'saddle-numbness',
  'stroke-signs',
]);
const HEAD = group('head', 'Something else has changed in my head or neck', [
  maybeMigraine('vision-change', 'sight-loss'),
  maybeMigraine('stiff-neck-or-light'),
  'tender-scalp',
  'jaw-tires',
  'hard-to-swallow',
]);
const BELLY = group('belly', 'Something has changed in my belly or at the toilet', [
  'urine-pain-or-blood',
  'dark-urine',
  'black-stools',
  'belly-pulse',
  'testicle-pain',
]);
const PREGNANCY = group('pregnancy', 'Something has changed in my pregnancy', [
  'bleeding-or-fluid',
  'heavy-bleeding',
  'contractions',
]);

// Six each, so no list can outgrow six items.
export const PAIN_SIGNS: SignNode[] = [INJURY, 'more-training', WORSE, LOOK, USE, STILL];
export const PERSON_SIGNS: SignNode[] = [CHEST, UNWELL, NERVES, HEAD, BELLY, PREGNANCY];

// Four each, to share one screen with the six red flags.
export const CHECK_IN_PAIN_SIGNS: SignNode[] = [
  { ...INJURY, label: 'I have injured it since I was last asked' },
  WORSE,
  LOOK,
  group('behaviour', 'It behaves differently', [
    { ...STILL, short: 'sudden agony, pain while still' },
    { ...USE, short: 'harder to use' },
  ]),
];
export const CHECK_IN_PERSON_SIGNS: SignNode[] = [
  { ...UNWELL, parts: [...CHEST.parts, ...UNWELL.parts] },
  NERVES,
  HEAD,
  { ...BELLY, key: 'below', parts: [BELLY, PREGNANCY] },
];
