import { all, not } from '@/config/health/rules/conditions';
import { only } from '@/config/health/rules/levels';
import type { ReliefGroup, Tip } from '@/types/patternWords';
import type { Step } from '@/types/question';

import { MEDICINE_QUESTIONS, rulesOut, type Medicine } from '../cautions';
import { FIRST_WEEK } from './shared';

export const MEDICINE_WORDS: Record<Medicine, { name: string; such: string }> = {
  tablets: { name: 'Anti-inflammatory tablets', such: 'Such as ibuprofen or naproxen' },
  gel: { name: 'Anti-inflammatory gel', such: 'Such as ibuprofen or diclofenac gel' },
  paracetamol: { name: 'Paracetamol', such: 'Also called acetaminophen' },
};

interface Relief {
  /** In the order to try them. */
  suggested: Medicine[];
  /** They never name a medicine to take: only `suggested` does, after the cautions. */
  notes: Tip[];
  guideline: string;
}

const FEW_DAYS =
  'A painkiller can help you keep moving for a few days. It does not speed up healing.';
const HEADACHE_DAYS =
  'Keep painkillers to two days a week. Taken more often, they can cause headaches.';
const NO_CODEINE = 'Codeine and other opioids are not advised for this.';
const NERVE_MEDICINE =
  'Painkillers from a shop often do little for nerve pain. Ask a pharmacist or doctor what could help.';
/** How to take them would read as leave to, for someone who must not. */
const TABLETS_POSSIBLE = not(rulesOut('tablets'));
const LEAFLETS = 'NHS advice for muscle and joint pain';

// prettier-ignore
export const RELIEF: Record<ReliefGroup, Relief> = {
  ache: { suggested: ['paracetamol', 'tablets'], notes: [FEW_DAYS], guideline: LEAFLETS },
  'ache-near-skin': { suggested: ['gel', 'paracetamol', 'tablets'], notes: [FEW_DAYS], guideline: LEAFLETS },
  arthritis: { suggested: ['gel', 'tablets'], notes: ['Regular paracetamol and glucosamine are not advised for arthritis: they do little.', only(TABLETS_POSSIBLE, 'Do not take anti-inflammatory tablets for it without asking about stomach protection.')], guideline: 'NICE NG226' },
  back: { suggested: ['tablets'], notes: ['Paracetamol by itself does little for back pain.', 'Codeine and other opioids are not advised for back pain that lasts.'], guideline: 'NICE NG59' },
  headache: { suggested: ['paracetamol', 'tablets'], notes: [HEADACHE_DAYS, NO_CODEINE], guideline: 'NICE CG150' },
  migraine: { suggested: ['tablets', 'paracetamol'], notes: ['Treatment works best early in an attack. Ask whether a triptan would suit you.', HEADACHE_DAYS, NO_CODEINE], guideline: 'NICE CG150' },
  inflammatory: { suggested: [], notes: ['Medicine for this should be chosen and watched by a doctor. Do not treat it yourself for long.'], guideline: 'General clinical practice' },
  injury: { suggested: ['gel', 'paracetamol', 'tablets'], notes: [only(all(FIRST_WEEK, TABLETS_POSSIBLE), 'Some advice is to leave out anti-inflammatory tablets for the first two days.'), NO_CODEINE], guideline: 'ACP and AAFP guideline on acute injuries (2020)' },
  nerve: { suggested: [], notes: [NERVE_MEDICINE], guideline: LEAFLETS },
  pregnancy: { suggested: [], notes: ['Ask your midwife or a pharmacist before you take any painkiller.'], guideline: 'General clinical practice' },
  sciatica: { suggested: [], notes: [NERVE_MEDICINE], guideline: 'NICE NG59' },
  widespread: { suggested: [], notes: ['Starting painkillers is not advised for this kind of pain. A doctor can offer other treatment.', 'Do not stop a prescribed medicine without asking.'], guideline: 'NICE NG193' },
};

export const SAFE_USE = [
  'Follow the packet, and take the least that helps, for the shortest time',
  'Never use two anti-inflammatories together, or two products with paracetamol in them',
  'Leave out any medicine that you have reacted to before',
  'Get emergency help for black stools, or if you vomit blood',
];

const WHY = 'Some painkillers are not safe with these.';

export const MEDICINE_STEPS: Step[] = [
  {
    kind: 'ticks',
    id: 'painkiller-illnesses',
    title: 'Is any of this true for you?',
    why: WHY,
    questions: MEDICINE_QUESTIONS.illnesses,
  },
  {
    kind: 'ticks',
    id: 'painkiller-other',
    title: 'And any of this?',
    why: WHY,
    questions: MEDICINE_QUESTIONS.other,
  },
];
