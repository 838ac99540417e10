import { worseWith } from '@/config/health/rules/conditions';
import { only } from '@/config/health/rules/levels';
import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import {
  BACK_TO_ACTIVITY,
  COLD,
  DOES_SPORT,
  healing,
  HEAT_OR_COLD,
  loading,
  LOSE_WEIGHT,
  NO_SCAN,
  PHYSIO_IN_WEEKS,
  WARNINGS,
  WHICH_EXERCISES,
} from './shared';

const IF_IT_SWELLS = 'A knee that swells or locks needs a doctor.';

// prettier-ignore
export const KNEE_WORDS = {
  'knee-arthritis': {
    name: 'Arthritis in the knee', clinical: 'Knee osteoarthritis', relief: 'arthritis', nhs: 'osteoarthritis',
    helps: [loading('Strengthen your thighs: this is the main treatment'), 'Walk, cycle or swim a little on most days', LOSE_WEIGHT, only(worseWith('walking'), 'Try a stick for longer walks')],
    daily: 'Slow rises from a chair',
    easesNow: [...HEAT_OR_COLD, 'Bend and straighten your knee gently while you sit'],
    expect: 'It is long-term, with better and worse spells. Exercise may hurt a little at first, but it tends to ease the pain over time.',
    cause: 'A doctor or physiotherapist can usually tell from your age, your story and a look at the knee.', noTests: 'An X-ray or scan is not usually needed.',
    whenToGo: 'See a physiotherapist if it limits what you do.', sooner: WARNINGS.joint,
    ask: [WHICH_EXERCISES, 'What should I do in a flare-up?', 'When would an injection or a new knee be worth thinking about?'],
  },
  'kneecap-pain': {
    name: 'An overloaded kneecap', clinical: 'Patellofemoral pain', relief: 'ache',
    alsoCalled: 'Runner’s knee, or chondromalacia',
    helps: [loading('Strengthen your hips and thighs'), only(DOES_SPORT, 'Run and jump less for now, then build up slowly'), 'Keep squats shallow while it is sore'],
    daily: 'Do side leg lifts',
    easesNow: ['Straighten your leg when you sit', COLD],
    expect: 'Exercise helps over 2 people in 3. It takes months, and for some it lingers or returns.',
    cause: 'A physiotherapist watches you squat, and feels around the kneecap.', noTests: 'An X-ray is only needed if treatment fails.',
    whenToGo: PHYSIO_IN_WEEKS, alsoGo: [IF_IT_SWELLS], sooner: WARNINGS.joint,
    ask: [WHICH_EXERCISES, 'Would taping help?', 'How much activity is all right meanwhile?'],
  },
  'patellar-tendon': {
    name: 'An overloaded tendon below the kneecap', clinical: 'Patellar tendinopathy, or jumper’s knee', relief: 'ache',
    helps: [loading('Strengthen it slowly, a little more each week'), 'Jump and sprint less for now', 'Do not rest it fully'],
    daily: 'Hold a shallow wall sit',
    easesNow: [COLD, 'Swap jumping for a walk today'],
    expect: 'It is slow to settle. Once it has lasted for months, getting back to sport often takes over 6 months of exercise.',
    cause: 'A physiotherapist presses the tendon, and watches you squat on one leg.', tests: 'A scan is sometimes used to confirm it.',
    whenToGo: PHYSIO_IN_WEEKS, sooner: 'Get medical advice the same day if you felt a pop, or cannot lift your leg straight.',
    ask: ['Is it the tendon, or the kneecap?', WHICH_EXERCISES, 'How much sport is all right meanwhile?'],
  },
  'it-band': {
    name: 'An irritated band at the outer knee', clinical: 'Iliotibial band syndrome', relief: 'ache',
    helps: ['Keep runs, rides and walks shorter and flatter', 'Stop before the pain starts, then build up slowly', loading('Strengthen the side of your hip')],
    daily: 'Do side leg lifts',
    easesNow: [COLD, 'Avoid going downhill today'],
    expect: 'About half of people are better after 6 weeks of treatment. Others need up to 5 months.',
    cause: 'A physiotherapist presses the outer knee as it bends, and may watch you run.', noTests: NO_SCAN,
    whenToGo: PHYSIO_IN_WEEKS, alsoGo: [IF_IT_SWELLS], sooner: WARNINGS.joint,
    ask: ['Is it the band, or something inside the knee?', 'Should I change how I run or ride?', 'How fast can I build up again?'],
  },
  meniscus: {
    name: 'A worn or torn cushion in the knee', clinical: 'Meniscus tear', relief: 'injury',
    alsoCalled: 'A torn cartilage',
    helps: [loading('Strengthen your thigh, and keep the knee moving'), 'Avoid twisting on it and deep squats for now', LOSE_WEIGHT],
    daily: 'Bend and straighten the knee gently',
    easesNow: [COLD, 'Raise your leg on a pillow'],
    expect: 'Allow about 3 months. For a tear that comes with age, 12 weeks of exercise works as well as an operation.',
    cause: 'A physiotherapist or doctor presses along the joint, and gently twists the knee.', tests: 'Over the age of 45, an X-ray may come first. A specialist decides on any scan.',
    whenToGo: 'See a physiotherapist in the next weeks.', alsoGo: ['If it followed an injury, ask whether you need a surgeon.'],
    sooner: 'Get medical advice the same day if the knee locks and will not straighten.',
    ask: ['Is it a fresh tear, or wear?', WHICH_EXERCISES, 'Would an operation do better than exercise for me?'],
  },
  'knee-sprain': {
    name: 'A sprained ligament at the side of the knee', clinical: 'Collateral ligament sprain', relief: 'injury', nhs: 'sprains-and-strains',
    helps: healing('Bend and straighten it gently, several times a day', loading('Strengthen your thigh, then work on balance'), 'Avoid twisting on it until it feels steady'),
    daily: 'Bend and straighten the knee gently',
    easesNow: [COLD, 'Raise your leg on a pillow'],
    expect: 'A simple sprain takes 2 to 4 weeks. A bad one takes 6 or more.',
    cause: 'A physiotherapist or doctor tests how firm each ligament is.', tests: 'An X-ray is for a sore bone, or when you cannot walk. An MRI scan shows a larger tear.',
    whenToGo: 'See a physiotherapist if it is not clearly better after 2 weeks.',
    sooner: 'Get medical advice the same day if it gives way, or if it popped and swelled within hours.',
    ask: ['Are the other ligaments sound?', 'Do I need a brace?', BACK_TO_ACTIVITY],
  },
  'bakers-cyst': {
    name: 'A pocket of fluid behind the knee', clinical: 'Baker’s cyst', relief: 'ache', nhs: 'bakers-cyst',
    helps: ['Keep the knee moving gently', 'Bend it only as far as is comfortable', 'Do not rub or press the swelling'],
    daily: 'Bend and straighten the knee gently',
    easesNow: [COLD, 'Raise your leg on a pillow'],
    expect: 'It can take months or years to go. It often comes with arthritis or an old injury in that knee.',
    cause: 'A doctor feels behind your knee, and checks your calf.', tests: 'An ultrasound scan can tell it from a clot or another lump.',
    whenToGo: 'See a doctor about any lump behind the knee.', sooner: WARNINGS.clot,
    ask: ['Is it a cyst, and has a clot been ruled out?', 'What in my knee is making the fluid?', 'Would draining it or an injection help?'],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
