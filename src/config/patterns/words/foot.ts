import { all, at, weeks } from '@/config/health/rules/conditions';
import { only } from '@/config/health/rules/levels';
import { FOOT } from '@/config/health/zones';
import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import {
  BACK_TO_ACTIVITY,
  COLD,
  DOES_SPORT,
  healing,
  IF_NO_BETTER,
  loading,
  NO_SCAN,
  PHYSIO_AT_6_WEEKS,
  WARNINGS,
  WHICH_EXERCISES,
} from './shared';

const RAISE_FOOT = 'Sit down, and raise your foot on a pillow';
const WITH_DIABETES = only(
  all('diabetes', at(FOOT)),
  'With diabetes, have any foot pain checked soon.'
);
const SMALL_HEEL = 'Wear shoes with a small heel';

// prettier-ignore
export const FOOT_WORDS = {
  'shin-splints': {
    name: 'An overloaded shin', clinical: 'Shin splints, or medial tibial stress syndrome', relief: 'ache', nhs: 'shin-splints',
    helps: ['Swap running and jumping for cycling or swimming for now', 'Once walking is painless, build up again slowly', loading('Strengthen your calves')],
    daily: 'Choose exercise with no impact',
    easesNow: [COLD, 'Leave out running and jumping today'],
    expect: 'It tends to ease within weeks of cutting back. Getting back to full running can take 3 to 6 months.',
    cause: 'A physiotherapist or doctor feels along the bone. One small sore spot can mean a crack instead.', tests: 'If so, it needs an MRI scan: an early X-ray can miss it.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a doctor or physiotherapist unless it eases in a few weeks.', sooner: WARNINGS.footBone,
    ask: ['Could it be a stress fracture?', 'How do I build up my running again?', 'Are my shoes right for me?'],
  },
  'calf-strain': {
    name: 'A pulled calf muscle', clinical: 'Calf strain', relief: 'injury', nhs: 'sprains-and-strains',
    helps: healing('Walk a little further each day', loading('Build up to slow heel raises'), only(weeks(0, 2), 'Do not stretch it in the first 3 weeks')),
    daily: 'Pump the ankle up and down',
    easesNow: [COLD, RAISE_FOOT, SMALL_HEEL],
    expect: 'A mild pull takes 1 to 3 weeks, and a moderate one 4 to 8. A bad one takes up to 3 months.',
    cause: 'A physiotherapist or doctor feels the muscle, tests the Achilles tendon, and checks for a clot.', tests: 'They can tell you whether it needs a scan.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a physiotherapist if it is not easing after a few weeks.', sooner: `${WARNINGS.clot} A pop, or being unable to rise on tiptoe, needs same-day advice too.`,
    ask: ['Is my Achilles tendon whole?', 'Has a clot been ruled out?', BACK_TO_ACTIVITY],
  },
  'achilles-tendon': {
    name: 'An overloaded Achilles tendon', clinical: 'Achilles tendinopathy', relief: 'ache', nhs: 'tendonitis',
    helps: [loading('Strengthen it with slow heel raises'), only(DOES_SPORT, 'Run and jump less for now'), 'If it is sore right on the heel bone, do not stretch it'],
    daily: 'Do slow heel raises',
    easesNow: [SMALL_HEEL, COLD],
    expect: 'It usually takes 3 to 6 months of steady exercise.',
    cause: 'A physiotherapist can usually tell by pinching the tendon, and watching you rise on tiptoe.', noTests: NO_SCAN,
    alsoGo: [WITH_DIABETES], whenToGo: PHYSIO_AT_6_WEEKS, sooner: 'Get medical advice the same day if you feel a snap or a kick there, cannot push off, or take a “floxacin” antibiotic.',
    ask: ['Is it the middle of the tendon, or where it joins the bone?', WHICH_EXERCISES, 'How much can I walk or run meanwhile?'],
  },
  'ankle-sprain': {
    name: 'A sprained ankle', clinical: 'Ankle ligament sprain', relief: 'injury', nhs: 'sprains-and-strains',
    helps: healing('Walk on it as normally as you can', 'Practise your balance, with something to hold', only(DOES_SPORT, 'Leave running for up to 8 weeks')),
    daily: 'Pump and circle the ankle',
    easesNow: [COLD, RAISE_FOOT],
    expect: 'It usually feels better in 2 weeks, and has healed in 6 to 8.',
    cause: 'A doctor, nurse or physiotherapist presses on the ankle bones, and watches you walk.', tests: 'An X-ray is only needed if a bone is sore, or you cannot walk.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a physiotherapist if it is not clearly better after 2 weeks.',
    sooner: 'Get medical advice the same day if you cannot take four steps, or a bone is very sore to press.',
    ask: ['Do I need an X-ray?', 'Should I wear a brace?', 'How can I stop it happening again?'],
  },
  'ankle-instability': {
    name: 'An ankle left wobbly by a sprain', clinical: 'Chronic ankle instability', relief: 'ache',
    helps: ['Practise your balance each day, with something to hold', loading('Strengthen the muscles at the side of your ankle'), 'Wear a brace for sport or rough ground'],
    daily: 'Practise balance, holding a support',
    easesNow: ['Wear firm shoes, and keep to level ground', COLD],
    expect: 'Allow 3 months of balance work. Without it, the trouble can go on for years.',
    cause: 'A physiotherapist tests the ligaments, and your balance.', noTests: 'An MRI scan is mainly for when exercise has not helped.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a physiotherapist if it keeps giving way.',
    sooner: 'Get medical advice the same day if you cannot take four steps after a new twist, or cannot lift the front of your foot.',
    ask: ['Are the ligaments loose?', 'Which brace would suit me?', IF_NO_BETTER],
  },
  'inner-ankle-tendon': {
    name: 'An overloaded tendon at the inner ankle', clinical: 'Tibialis posterior tendinopathy', relief: 'ache',
    helps: ['Wear firm shoes with an arch support', 'Avoid going barefoot, and jumping', loading('Strengthen your arch and calf slowly')],
    daily: 'Wear supportive shoes, indoors too',
    easesNow: [RAISE_FOOT, COLD],
    expect: 'It is slow to settle. Early care matters: without it, the arch can drop.',
    cause: 'A podiatrist or physiotherapist watches you rise on tiptoe on one leg.', tests: 'They can tell you whether it needs a scan.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a podiatrist or physiotherapist in the next weeks.',
    sooner: 'See a doctor within days if you can no longer rise on tiptoe, and the same day if the foot turns hot and swollen.',
    ask: ['Has my arch begun to drop?', 'Do I need insoles or a brace?', WHICH_EXERCISES],
  },
  'plantar-heel': {
    name: 'An overloaded band under the heel', clinical: 'Plantar fasciitis', relief: 'ache', nhs: 'plantar-fasciitis',
    alsoCalled: 'Plantar heel pain, or a heel spur',
    helps: [loading('Stretch your sole and calf before you get up'), 'Wear cushioned shoes or heel pads, indoors too', loading('Strengthen it with slow heel raises')],
    daily: 'Stretch the sole before getting up',
    easesNow: [COLD, 'Sit down, and gently pull your toes towards you'],
    expect: 'It settles slowly. Most people are free of it in 6 to 12 months.',
    cause: 'A doctor, podiatrist or physiotherapist can usually tell by pressing under the heel.', noTests: 'An X-ray is rarely needed.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a physiotherapist, podiatrist or doctor if 2 weeks of home care have not helped.', sooner: WARNINGS.footBone,
    ask: ['Is it the band under my foot, or the bone?', 'Would insoles or a night splint help?', IF_NO_BETTER],
  },
  forefoot: {
    name: 'Too much pressure on the ball of the foot', clinical: 'Metatarsalgia, or Morton’s neuroma', relief: 'ache', nhs: 'mortons-neuroma',
    helps: ['Wear wide, low shoes with a soft sole', 'Put a soft pad just behind the ball of your foot', 'Avoid standing on tiptoe'],
    daily: 'Wide, low shoes',
    easesNow: ['Take your shoes off, and raise your foot', COLD],
    expect: 'Allow about 3 months for better shoes and a pad to work.',
    cause: 'A podiatrist or doctor presses and squeezes the ball of your foot.', tests: 'An ultrasound scan can show a thickened nerve.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a podiatrist or doctor if better shoes do not help.', sooner: WARNINGS.footBone,
    ask: ['Is it a nerve, a joint or a bone?', 'Would insoles help?', 'Would an injection help?'],
  },
  'big-toe': {
    name: 'A stiff or leaning big toe joint', clinical: 'Big toe arthritis, or a bunion', relief: 'arthritis', nhs: 'bunions',
    alsoCalled: 'Hallux rigidus, or hallux valgus',
    helps: ['Wear wide, low shoes. For a stiff toe, try a stiff sole', 'Do not force the toe upwards'],
    daily: 'Wear roomy, low shoes',
    easesNow: ['Take your shoes off, and raise your foot', COLD],
    expect: 'It is long-term. The right shoes can make walking much easier.',
    cause: 'A podiatrist or doctor looks at the joint, and checks how far it bends.', tests: 'They can tell you whether it needs an X-ray.',
    alsoGo: [WITH_DIABETES], whenToGo: 'See a podiatrist or doctor if it limits your walking.', sooner: WARNINGS.joint,
    ask: ['Is it arthritis, a bunion or gout?', 'Which shoes or insoles would help?', 'When would an operation be worth it?'],
  },
} satisfies Partial<Record<PatternId, PatternWords>>;
