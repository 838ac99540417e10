import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import { HEAT_OR_COLD } from './shared';

// prettier-ignore
export const WHOLE_BODY_WORDS = {
  'muscle-soreness': {
    name: 'Muscles sore from new exercise', clinical: 'Delayed-onset muscle soreness', relief: 'ache',
    helps: ['Keep moving lightly', 'Leave hard exercise until it has eased', 'Next time, build up more slowly'],
    daily: 'Take a short, easy walk',
    easesNow: ['Move about gently for a few minutes', ...HEAT_OR_COLD],
    expect: 'It usually passes in 2 to 5 days.',
    cause: 'The timing usually tells: it starts a day or two after the exercise.', noTests: 'It needs no test if it passes in that time.',
    whenToGo: 'See a doctor if it lasts over 5 days, or gets worse.',
    sooner: 'Get emergency help if your pee turns dark like cola, or the muscles are very swollen or weak.',
    ask: ['Why has this lasted so long?', 'Do I need a blood test?', 'Could one of my medicines be a cause?'],
  },
  'widespread-pain': {
    name: 'A pain system that has become too sensitive', clinical: 'Chronic widespread pain, or fibromyalgia', relief: 'widespread', nhs: 'fibromyalgia',
    helps: ['Move gently each day: walking or a warm pool', 'Do about the same on good days and bad ones. Cut back if effort wipes you out for days', 'Go to bed and get up at regular times'],
    daily: 'Take a short, easy walk',
    easesNow: ['Take a warm bath or shower', 'Breathe slowly into your belly for a few minutes'],
    expect: 'The pain is real. It is long-term, with better and worse spells. Exercise, talking therapy and some prescribed medicines can ease it.',
    cause: 'A doctor tells from your story and an examination.', tests: 'No test shows it. Blood tests rule out other causes, such as inflammation or a slow thyroid.',
    whenToGo: 'See a doctor in the next weeks, if you have not had blood tests for it.',
    sooner: 'See a doctor within days if joints swell, muscles get weak, or you lose weight without trying.',
    ask: ['Which other causes should be ruled out?', 'Could one of my medicines be a cause?', 'Is there an exercise group or pain programme for me?'],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
