import type { SignId } from '@/types/health';

/** A sign, with the follow-ups that a yes opens. */
export interface SignNode {
  sign: SignId;
  followUps?: SignNode[];
  /** Narrows where it is offered at this spot in the list. */
  only?: 'limbs' | 'after-birth';
}

/** One item of a list. Its label is `lead`, then the signs that apply to this person. */
export interface SignGroup {
  key: string;
  lead: string;
  signs: SignNode[];
  /** Given a line of their own first, when the list has room. */
  apart?: SignId[];
  /** The label when there are too many signs to name. */
  summary?: string;
}

const plain = (...signs: SignId[]) => signs.map((sign) => ({ sign }));
const mayBeOld = (sign: SignId): SignNode => ({ sign, followUps: plain('new-or-worse') });

// Six groups each, so no list can outgrow six items. When a list has room, `apart` signs get
// their own line, then earlier groups are spelt out.

export const PAIN_GROUPS: SignGroup[] = [
  {
    key: 'injury',
    lead: '',
    signs: [
      {
        sign: 'after-injury',
        followUps: plain(
          'deformed',
          'cannot-use',
          'snap',
          'blackout-or-vomiting',
          'hard-impact',
          'bone-tender',
          'new-or-worse'
        ),
      },
    ],
  },
  {
    key: 'onset',
    lead: 'It ',
    signs: plain('sudden-severe', 'on-exertion', 'waves-to-groin', 'walking-cramp'),
  },
  { key: 'course', lead: '', signs: plain('getting-worse') },
  {
    key: 'look',
    lead: 'It is ',
    signs: [mayBeOld('swollen'), { sign: 'hot-or-red' }, mayBeOld('cold-or-pale')],
  },
  {
    key: 'movement',
    lead: 'It ',
    signs: [
      mayBeOld('locks-or-gives-way'),
      { ...mayBeOld('cannot-use'), only: 'limbs' },
      ...plain('jaw-locked', 'morning-stiffness'),
    ],
  },
  {
    key: 'skin',
    lead: 'There is ',
    signs: [{ sign: 'rash' }, mayBeOld('lump'), { sign: 'wound' }],
  },
];

export const PERSON_GROUPS: SignGroup[] = [
  { key: 'unwell', lead: '', signs: plain('faint-or-confused', 'breathless') },
  { key: 'heart', lead: '', signs: plain('chest-pressure', 'sweaty-or-sick') },
  {
    key: 'nerves',
    lead: '',
    apart: ['saddle-numbness', 'stroke-signs'],
    summary: 'New weakness or numbness, or new trouble with my legs or speech',
    signs: plain(
      'limb-weakness',
      'unsteady',
      'saddle-numbness',
      'both-legs',
      'stroke-signs'
    ),
  },
  {
    key: 'head',
    lead: '',
    signs: [
      { sign: 'vision-change', followUps: plain('sight-loss') },
      ...plain('tender-scalp', 'stiff-neck-or-light'),
    ],
  },
  { key: 'belly', lead: '', signs: plain('urine-pain-or-blood', 'belly-pulse') },
  {
    key: 'pregnancy',
    lead: '',
    signs: [
      { sign: 'bleeding-or-fluid', followUps: plain('heavy-bleeding') },
      { sign: 'heavy-bleeding', only: 'after-birth' },
      { sign: 'contractions' },
    ],
  },
];
