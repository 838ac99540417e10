import { not } from '@/config/health/rules/conditions';
import { THIN_BONES } from '@/config/health/rules/home/person';
import { only } from '@/config/health/rules/levels';
import { aged } from '@/config/health/rules/terms';
import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import {
  BACK_TO_ACTIVITY,
  BREAKS,
  COLD,
  HEAT,
  HEAT_OR_COLD,
  loading,
  NO_SCAN,
  PHYSIO_IN_WEEKS,
  warming,
  WARNINGS,
  WHICH_EXERCISES,
} from './shared';

const KNEE_PILLOW =
  'Lie on your side for a short while, with a pillow between your knees';

// prettier-ignore
export const BACK_WORDS = {
  'rib-strain': {
    name: 'A strained or bruised rib wall', clinical: 'Chest wall strain', relief: 'ache',
    helps: ['Take ten slow, deep breaths every hour, to keep your lungs clear', 'Keep moving gently, and leave heavy lifting for now'],
    daily: 'Ten deep breaths every hour',
    easesNow: ['Hold a pillow against your ribs when you cough', COLD],
    expect: 'It usually heals in 3 to 6 weeks.',
    cause: 'A doctor presses on your ribs, and listens to your heart and lungs. A sore spot alone does not rule those out.', tests: 'An X-ray is only needed if a lung could be affected.',
    whenToGo: 'See a doctor unless it eases in a few weeks.', sooner: `${WARNINGS.chest} Get advice the same day if you have a fever.`,
    ask: ['Are my heart and lungs all right?', 'Could a rib be cracked?', BACK_TO_ACTIVITY],
  },
  'upper-back-simple': {
    name: 'Stiff muscles and joints in the upper back', clinical: 'Non-specific thoracic pain', relief: 'ache',
    helps: ['Change position often: no one posture is right', only(not(THIN_BONES), 'Turn and stretch your upper back gently each day'), BREAKS],
    daily: 'Squeeze the shoulder blades each hour',
    easesNow: [HEAT, 'Stand up, and walk about for a few minutes'],
    expect: 'It usually eases within about 6 weeks.',
    cause: 'A doctor or physiotherapist checks that movement changes it, since pain here can also come from inside the body.', noTests: NO_SCAN,
    whenToGo: 'See a doctor if it is no better after a few weeks.', alsoGo: [only(aged(50), 'At your age, a new pain here is worth a check by a doctor.')], sooner: WARNINGS.chest,
    ask: ['Does this come from my back, or from inside?', 'Should my bones be checked?', WHICH_EXERCISES],
  },
  'back-acute': {
    name: 'A strained lower back', clinical: 'Acute low back pain', relief: 'back', nhs: 'back-pain',
    alsoCalled: 'A back strain, or lumbago',
    helps: ['Stay active: bed rest slows recovery', 'Take short walks, a little further each day', 'Go back to your usual tasks before the pain has fully gone'],
    daily: 'Two short walks',
    easesNow: [HEAT, KNEE_PILLOW],
    expect: 'On average the pain halves within 6 weeks, and goes on easing after that.',
    cause: 'A doctor or physiotherapist checks how you move, and the nerves in your legs.', noTests: NO_SCAN,
    whenToGo: 'See a physiotherapist or doctor if it is no better after a few weeks.', sooner: WARNINGS.back,
    ask: ['Which movements are good for me now?', BACK_TO_ACTIVITY, 'How can I stop it coming back?'],
  },
  'back-persistent': {
    name: 'A lower back that has stayed sensitive', clinical: 'Persistent low back pain', relief: 'back', nhs: 'back-pain',
    alsoCalled: 'Mechanical back pain, or wear in the discs or facet joints',
    helps: [loading('Build strength and fitness: stretching alone does little'), 'Do about the same on good days and bad ones', BREAKS],
    daily: 'A steady walk',
    easesNow: [HEAT, 'Do less today, but keep moving'],
    expect: 'It tends to come in better and worse spells. Regular exercise usually eases it, over months.',
    cause: 'A physiotherapist looks at how you move, and asks about sleep, stress and work. Often no single part is to blame.', noTests: NO_SCAN,
    whenToGo: 'See a physiotherapist if it limits what you do.', sooner: WARNINGS.back,
    ask: ['What is keeping my back sore?', 'What should I do in a flare-up?', 'Is there an exercise group or pain programme for me?'],
  },
  sciatica: {
    name: 'An irritated nerve from the back to the leg', clinical: 'Sciatica', relief: 'sciatica', nhs: 'sciatica',
    alsoCalled: 'A trapped nerve, slipped disc or lumbar radiculopathy',
    helps: ['Keep moving, with short walks', 'Do not sit or lie still for long', 'Stop any stretch that sends it further down your leg'],
    daily: 'Stand up every half hour',
    easesNow: [warming('Put a warm pack on your lower back for 15 minutes, wrapped in a towel'), KNEE_PILLOW],
    expect: 'It often eases in 4 to 6 weeks, though it can last longer.',
    cause: 'A doctor or physiotherapist lifts your straight leg, and tests its strength, feeling and reflexes.', noTests: 'A scan is only worth having if it could change your treatment.',
    whenToGo: 'See a doctor if it is no better after a few weeks.', sooner: `${WARNINGS.back} Get advice the same day if one foot or leg gets weak.`,
    ask: ['Are the strength and reflexes in my leg normal?', 'Which way should I keep moving?', 'At what point would a scan change my treatment?'],
  },
  'spinal-stenosis': {
    name: 'Less room for the nerves in the lower back', clinical: 'Lumbar spinal stenosis', relief: 'sciatica',
    helps: ['Walk in short stretches, and sit before your legs make you', 'Lean on a trolley or walker to go further', 'Avoid standing or leaning back for long'],
    daily: 'Short walks, with rests between',
    easesNow: ['Sit down and lean a little forward', KNEE_PILLOW],
    expect: 'It is long-term, and usually changes slowly. About 3 people in 10 improve over three years without an operation.',
    cause: 'A doctor checks the nerves in your legs, and the pulses in your feet, since poor blood flow can feel the same.', noTests: 'An MRI scan is mainly for weighing up an operation.',
    whenToGo: 'See a doctor in the next weeks, if no one has checked your legs yet.', sooner: WARNINGS.back,
    ask: ['Is it the nerves, or the blood flow to my legs?', 'How can I walk further?', 'When would an operation be worth it?'],
  },
  sacroiliac: {
    name: 'A sore joint at the back of the pelvis', clinical: 'Sacroiliac joint pain', relief: 'back',
    helps: ['Stay active, with short walks', loading('Strengthen your buttock and belly muscles'), 'Stand with your weight on both feet'],
    daily: 'Two short walks',
    easesNow: [...HEAT_OR_COLD, KNEE_PILLOW],
    expect: 'A new spell often eases within some weeks. It can last longer, or come back.',
    cause: 'A physiotherapist presses on your pelvis in several ways, to see which bring it on.', tests: 'If it lasts, a numbing injection can confirm it.',
    whenToGo: PHYSIO_IN_WEEKS, sooner: WARNINGS.back,
    ask: ['Is it this joint, my back or my hip?', 'Could the joint be inflamed?', WHICH_EXERCISES],
  },
  'pregnancy-pelvic': {
    name: 'Pelvic pain that comes with pregnancy', clinical: 'Pelvic girdle pain', relief: 'pregnancy',
    alsoCalled: 'Symphysis pubis dysfunction',
    helps: ['Sit down to get dressed', 'Keep your knees together as you turn in bed or leave a car', 'Stay as active as the pain allows, with rests'],
    daily: 'Do pelvic floor squeezes',
    easesNow: [KNEE_PILLOW, 'Take smaller steps, and stairs one at a time'],
    expect: 'It comes in about 1 pregnancy in 5. For 9 people in 10 it settles after the birth.',
    cause: 'A midwife or doctor rules out other causes. A physiotherapist then checks how your pelvis moves.', noTests: 'That check is usually all that is needed.',
    whenToGo: 'Tell your midwife or doctor early, and ask for physiotherapy.',
    sooner: 'Call your maternity unit at once if you bleed, leak fluid, have regular cramps, a fever or a swollen leg.',
    ask: ['Can you refer me to a pelvic health physiotherapist?', 'Would a support belt help?', 'Which pain relief is safe for me and the baby?'],
  },
  tailbone: {
    name: 'A bruised or irritated tailbone', clinical: 'Coccydynia', relief: 'ache', nhs: 'tailbone-pain-coccydynia',
    helps: ['Sit on a cushion with a cut-out at the back', 'Lean a little forward when you sit', 'Keep your stools soft, with fibre and water'],
    daily: 'Sit on a cut-out cushion',
    easesNow: ['Stand up, or lie on your side', ...HEAT_OR_COLD],
    expect: 'It usually eases over weeks or months.',
    cause: 'A doctor can usually tell by pressing on the tailbone.', tests: 'An X-ray or scan is mainly for pain that lasts.',
    whenToGo: 'See a doctor if it is no better after a few weeks.', sooner: `${WARNINGS.back} Get advice the same day for bleeding or a fever.`,
    ask: ['Is it the tailbone itself?', 'Would pelvic floor physiotherapy help?', 'Would an injection help?'],
  },
  'inflammatory-back': {
    name: 'Inflammation in the joints of the spine', clinical: 'Axial spondyloarthritis', relief: 'inflammatory', nhs: 'ankylosing-spondylitis',
    alsoCalled: 'Ankylosing spondylitis',
    helps: ['Have it checked: there is treatment for the inflammation', 'Move and stretch your back every day', only('smoker', 'Ask for help to stop smoking')],
    daily: 'Stretch the back each morning',
    easesNow: ['Get up and move about', 'Take a warm shower'],
    expect: 'If it is confirmed, it is long-term, and treatment helps. It is often missed for years, so ask about it by name.',
    cause: 'A doctor can refer you to a joint specialist, a rheumatologist.', tests: 'An MRI scan can show it. A normal X-ray or blood test does not rule it out.',
    whenToGo: 'See a doctor in the next weeks, if it has not been checked yet.', sooner: `${WARNINGS.back} Get advice the same day if an eye turns red and painful.`,
    ask: ['Could this be axial spondyloarthritis?', 'Should I see a rheumatologist?', 'Which anti-inflammatory is safe for me meanwhile?'],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
