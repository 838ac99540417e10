import { ELBOW, FOOT, HAND, HIP, KNEE, LIMB, THIGH, zone } from '../zones';
import { all, any, at, feels, not, onSide, scoreFrom, weeks } from './conditions';
import { GENERAL_PRACTICE, emergency, today } from './levels';
import { ACTIVE, FRAGILE_BONES, INJURED, newly, aged } from './terms';

const SPRAINS = 'NHS advice on sprains and strains';
const SUPPORT = 'Keep the injured part still and supported. Do not try to straighten it.';
const X_RAY = 'Ask whether you need an X-ray, and keep weight off it until then.';

const HEEL_CORD = zone('Achilles tendon, calf or heel', 'achilles', 'calf', 'heel');
const NEAR_BONE = zone(
  'elbow, forearm, wrist, hand, hip, shin, ankle or foot',
  ELBOW,
  'forearm',
  HAND,
  'hip',
  'shin',
  'ankle',
  'foot'
);
const AROUND_HIP = zone('hip, groin, buttock or thigh', HIP, 'buttock', THIGH);
const JUST_INJURED = all(INJURED, any(newly('after-injury'), 'recent-trauma'));

export const INJURY_RULES = [
  emergency('injury-out-of-shape', {
    when: all('deformed', INJURED),
    why: 'A broken or dislocated bone needs ruling out at once.',
    steps: [SUPPORT],
    guideline: SPRAINS,
  }),
  emergency('injury-with-crack', {
    when: all(
      'snap',
      JUST_INJURED,
      any(at(NEAR_BONE), all('cannot-use', not(at(HEEL_CORD))))
    ),
    why: 'A broken bone needs ruling out at once.',
    steps: [SUPPORT],
    guideline: SPRAINS,
  }),
  emergency('injury-with-numbness', {
    when: all(
      at(LIMB),
      JUST_INJURED,
      any(
        'numbness',
        all(feels('tingling'), weeks(0, 0)),
        all(at('shin', 'calf', 'forearm'), 'swollen', 'getting-worse', scoreFrom(8))
      )
    ),
    why: 'The nerves and blood supply beyond the injury need checking at once.',
    steps: ['Loosen anything tight, and keep the limb still.'],
    guideline: SPRAINS,
  }),
  emergency('hip-cannot-take-weight', {
    when: all(
      at(AROUND_HIP),
      'cannot-use',
      any(
        all(at(HIP), INJURED),
        'recent-trauma',
        all(FRAGILE_BONES, any(INJURED, newly('cannot-use')))
      )
    ),
    why: 'A broken hip needs ruling out at once.',
    steps: ['Do not try to stand or walk. Keep warm while you wait.'],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('serious-trunk-injury', {
    when: all(
      at('chest', 'ribs', 'abdomen'),
      JUST_INJURED,
      any(
        'hard-impact',
        'trauma-serious',
        'sweaty-or-sick',
        all(at('abdomen'), 'recent-trauma', any('blood-thinners', scoreFrom(7)))
      )
    ),
    why: 'An injury inside the chest or belly needs ruling out at once.',
    steps: ['Stay still, and do not eat or drink.'],
    guideline: GENERAL_PRACTICE,
  }),

  today('heel-cord-snap', {
    when: all(at(HEEL_CORD), 'snap', INJURED),
    why: 'A torn tendon needs ruling out, and heals best when it is found early.',
    steps: ['Keep weight off the leg, and do not stretch it.'],
    guideline: 'NHS advice on heel pain',
  }),
  today('cannot-use', {
    when: any(all('cannot-use', any(INJURED, newly('cannot-use'))), all('snap', INJURED)),
    why: 'A broken bone or a torn tendon needs ruling out.',
    steps: [X_RAY],
    guideline: SPRAINS,
  }),
  today('knee-injury', {
    when: all(
      at(KNEE),
      JUST_INJURED,
      any(aged(55), 'bone-tender', all('swollen', scoreFrom(6)))
    ),
    why: 'After a knee injury, these are reasons to check the bone.',
    steps: [X_RAY],
    guideline: 'Ottawa knee rule',
  }),
  today('tender-bone-after-injury', {
    when: all(
      at(FOOT, HAND),
      INJURED,
      any('bone-tender', all(at(HAND), 'recent-trauma', any('swollen', scoreFrom(4))))
    ),
    why: 'A small break can feel like a sprain, so the bone needs checking.',
    steps: [X_RAY],
    guideline: 'Ottawa ankle and foot rules',
  }),
  today('injury-with-fragile-bones', {
    when: all(
      JUST_INJURED,
      FRAGILE_BONES,
      any(at(HIP), 'recent-trauma', all(at(LIMB), 'swollen'), scoreFrom(6))
    ),
    why: 'Bones can break more easily in your case, even when you can still move.',
    steps: [X_RAY],
    guideline: GENERAL_PRACTICE,
  }),
  today('hard-injury', {
    when: any(
      all('recent-trauma', 'trauma-serious'),
      all(
        JUST_INJURED,
        any(scoreFrom(8), all('recent-trauma', any(scoreFrom(7), at('chest', 'abdomen'))))
      ),
      all(at('jaw'), INJURED, 'hard-impact')
    ),
    why: 'An injury this hard or this painful should be examined the same day.',
    steps: ['Tell them how and when it happened.'],
    guideline: SPRAINS,
  }),
  today('knee-locks-or-swells', {
    when: all(
      at(KNEE),
      any(
        all('locks-or-gives-way', any(newly('locks-or-gives-way'), INJURED)),
        all(newly('swollen'), scoreFrom(7))
      )
    ),
    why: 'A knee that newly locks, gives way or swells badly should be examined.',
    steps: ['Do not force it straight, and use a rail or a stick.'],
    guideline: 'NHS advice on knee pain',
  }),
  today('sudden-shoulder-pain', {
    when: any(
      all(at('shoulder'), JUST_INJURED, any('recent-trauma', scoreFrom(5), aged(55))),
      all(at('shoulder'), ACTIVE, any(scoreFrom(8), all(onSide('both'), scoreFrom(7)))),
      all(at('shoulder', 'shoulder-top'), 'sudden-severe')
    ),
    why: 'Shoulder pain that is sudden, strong or follows an injury should be examined.',
    steps: ['Rest the arm on a cushion, and do not lift with it.'],
    guideline: 'NHS advice on shoulder pain',
  }),
  today('tendon-pain-after-antibiotic', {
    when: all(
      'quinolone',
      any(at(HEEL_CORD, 'ankle'), all(at(LIMB), any(weeks(0, 9), 'getting-worse')))
    ),
    why: 'These antibiotics can weaken a tendon enough for it to tear.',
    steps: [
      'Rest the limb. Do not stretch or load it.',
      'If you are still taking the antibiotic, ask before your next dose.',
    ],
    guideline: 'Morales and others (2018), on fluoroquinolones and tendons',
  }),
  today('swelling-on-blood-thinners', {
    when: all('blood-thinners', at(LIMB), 'swollen', any(newly('swollen'), INJURED)),
    why: 'Bleeding into a joint or muscle needs ruling out.',
    steps: ['Tell them which blood thinner you take. Do not stop it unless they say so.'],
    guideline: GENERAL_PRACTICE,
  }),
];
