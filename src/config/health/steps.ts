import { RED_FLAG_IDS, type AnswerId, type Answers } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { Step } from '@/types/question';

export const single = (id: AnswerId): Step => ({ kind: 'single', id, questions: [id] });

/** The required screens, without follow-ups: twelve taps and an age for a healthy person. */
export const QUESTIONNAIRE: Step[] = [
  single('age'),
  ...RED_FLAG_IDS.map(single),
  {
    kind: 'ticks',
    id: 'conditions',
    title: 'Do you have any of these?',
    why: 'They do not stop you exercising. They help us choose safe exercises, and tell which signs matter for you.',
    questions: [
      'cancer',
      'osteoporosis',
      'diabetes',
      'heart-disease',
      'weak-immunity',
      'inflammatory-history',
    ],
  },
  {
    kind: 'ticks',
    id: 'medicines-and-events',
    title: 'Do any of these apply to you?',
    why: 'Some medicines and recent events change which exercises are safe.',
    questions: [
      'steroids',
      'blood-thinners',
      'quinolone',
      'recent-surgery',
      'pregnant',
      'recent-birth',
    ],
  },
  {
    kind: 'ticks',
    id: 'moving-about',
    title: 'Is any of these true for you?',
    why: 'We only choose exercises that you can do safely.',
    questions: ['falls', 'floor-difficult', 'hip-replaced', 'knee-replaced'],
  },
  single('activity'),
  single('job-posture'),
  single('sleep'),
];

export const beganBeforeAge = (years: number, pain: Pain, { age = Infinity }: Answers) =>
  age - pain.durationWeeks / 52 < years;

export interface DeeperGroup {
  id: 'back-pattern' | 'living-with-pain' | 'mood' | 'habits' | 'weight';
  title: string;
  mayAdd: string;
  steps: Step[];
}

/** Optional questions, offered from Measures. */
export const DEEPER_GROUPS: DeeperGroup[] = [
  {
    id: 'back-pattern',
    title: 'The pattern of your back pain',
    mayAdd: 'May show whether blood tests or a specialist are worth asking about.',
    steps: [
      {
        kind: 'ticks',
        id: 'back-pattern',
        title: 'Are any of these true of your back pain?',
        why: 'Several of these together can point to inflammation, which has its own treatment.',
        questions: [
          'wakes-second-half',
          'buttock-pain',
          'eases-with-movement',
          'nsaid-helps',
          'past-arthritis',
          'past-enthesitis',
        ],
      },
    ],
  },
  {
    id: 'living-with-pain',
    title: 'Living with pain',
    mayAdd: 'May add help for pain in many places, or for worry about moving.',
    steps: [single('other-areas'), single('fear-of-movement')],
  },
  {
    id: 'mood',
    title: 'Mood and worry',
    mayAdd: 'May add support for low mood or worry.',
    steps: (['phq-interest', 'phq-mood', 'gad-nervous', 'gad-worry'] as const).map(
      single
    ),
  },
  {
    id: 'habits',
    title: 'Painkillers and smoking',
    mayAdd: 'May add a medicine review, or help to stop smoking.',
    steps: [single('painkiller-days'), single('smoker')],
  },
  {
    id: 'weight',
    title: 'Weight and height',
    mayAdd: 'May show whether a change in weight could ease your joints.',
    steps: [single('weight-kg'), single('height-cm')],
  },
];
