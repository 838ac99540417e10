import { LINKS } from '../links';
import { ARM, BACK, BACK_DOWN, HAND, LEG, NECK, SPINE, SPINE_OR_BUTTOCK } from '../zones';
import {
  all,
  anotherPain,
  any,
  at,
  feels,
  not,
  onSide,
  scoreFrom,
  weeks,
} from './conditions';
import { emergency, thisWeek, today } from './levels';
import {
  ACTIVE,
  CORD_SIGNS,
  DOWN_BOTH_LEGS,
  FRAGILE_BONES,
  FRESH,
  INJURED,
  LASTING,
  NERVE_LIKE,
  newly,
  RECENT,
  SPINE_INJURY,
  UNDER_3_MONTHS,
  aged,
} from './terms';

const CAUDA_EQUINA = {
  guideline: 'NHS advice on cauda equina syndrome',
  link: LINKS.back,
};
const BACK_PAIN = 'NHS advice on back pain';
const FRACTURE = 'Henschke and others (2009), on signs of spinal fracture';
const NERVE_ROOT = 'NHS spinal service referral advice';
const ASK =
  'Say when each change began. Ask about “cauda equina” (KAW-da ee-KWY-na), the name for squeezed nerves in the lower back.';
const KEEP_STILL = 'Keep your neck and back as still as you can until help comes.';
const WARNING =
  'Call the emergency number if your legs weaken, you go numb between them, or you cannot pee.';

const LEG_NERVE = all(at(LEG), NERVE_LIKE);
const NEW_IN_BOTH_LEGS = all(
  LEG_NERVE,
  any(FRESH, all(feels('radiating'), 'getting-worse')),
  any(
    onSide('both'),
    all(onSide('left'), anotherPain(LEG_NERVE, onSide('right'))),
    all(onSide('right'), anotherPain(LEG_NERVE, onSide('left')))
  )
);
// A follow-up answered "no" does not outweigh a pain on the map.
const FEVER_WITH_SPINE = all('fever', any('fever-back-pain', at(SPINE_OR_BUTTOCK)));
const NERVE_PAIN = any(at(SPINE_OR_BUTTOCK), NERVE_LIKE, 'numbness');
const SETTLED_HAND = all(at(HAND, 'forearm', 'elbow-inner'), LASTING);

export const SPINE_RULES = [
  emergency('bladder-change-with-back-pain', {
    when: all(
      'bladder-change',
      any('bladder-back-pain', at(NECK, BACK_DOWN), CORD_SIGNS)
    ),
    why: 'The nerves in your spine need checking at once. Early care protects them.',
    steps: [ASK],
    ...CAUDA_EQUINA,
  }),
  emergency('saddle-numbness', {
    when: any('saddle-numbness', all('numbness', 'numbness-saddle')),
    why: 'The nerves to this area also work your bladder and bowel, and they need checking at once.',
    steps: [ASK],
    ...CAUDA_EQUINA,
  }),
  emergency('both-legs-affected', {
    when: any(
      'both-legs',
      all(NEW_IN_BOTH_LEGS, anotherPain(at(BACK))),
      all(at(BACK), DOWN_BOTH_LEGS, ACTIVE),
      all(at(BACK_DOWN), onSide('both'), NERVE_LIKE, ACTIVE, 'limb-weakness'),
      all(at(BACK), ACTIVE, 'limb-weakness', 'unsteady')
    ),
    why: 'When both legs are newly affected, the nerves in the spine need checking at once.',
    steps: [ASK],
    ...CAUDA_EQUINA,
  }),
  emergency('cancer-with-cord-signs', {
    when: all('cancer', at(SPINE), CORD_SIGNS),
    why: 'After cancer, these signs mean that the nerves in your spine need checking at once.',
    steps: [
      'Say that you have had cancer, where it hurts, and if you are weak, numb or unsteady.',
      'Lie flat while you wait, if you can.',
    ],
    guideline: 'NICE NG234',
  }),
  emergency('fever-with-cord-signs', {
    when: all(FEVER_WITH_SPINE, CORD_SIGNS),
    why: 'An infection pressing on the nerves needs ruling out at once.',
    steps: [
      'Say that you have a fever, where it hurts, and if you are weak, numb or unsteady.',
    ],
    guideline: 'Yusuf and others (2019), on spinal infection',
  }),
  emergency('neck-injury-at-risk', {
    when: all(
      at(NECK),
      INJURED,
      any(
        aged(65),
        'osteoporosis',
        'cannot-use',
        NERVE_LIKE,
        anotherPain(at(ARM, LEG), feels('tingling'), RECENT)
      )
    ),
    why: 'The bones of your neck need checking before you move it.',
    steps: [KEEP_STILL],
    guideline: 'Canadian C-spine rule',
  }),
  emergency('serious-spine-injury', {
    when: all(
      SPINE_INJURY,
      any(
        'trauma-serious',
        CORD_SIGNS,
        all(
          at(SPINE),
          any('hard-impact', 'cannot-use', all('recent-trauma', FRESH, scoreFrom(7)))
        )
      )
    ),
    why: 'After an injury like this, your spine needs checking at once.',
    steps: [KEEP_STILL],
    guideline: BACK_PAIN,
  }),
  emergency('new-unsteadiness-with-neck-pain', {
    when: all(at(NECK), FRESH, 'unsteady'),
    why: 'The spinal cord and the arteries in your neck need checking at once.',
    steps: ['Sit or lie down, so that you cannot fall.'],
    guideline: 'NHS 111 Wales advice on neck problems',
  }),

  today('fever-with-back-pain', {
    when: FEVER_WITH_SPINE,
    why: 'An infection in the spine or a kidney needs ruling out.',
    steps: ['Tell them that you have a fever with this pain.', WARNING],
    guideline: BACK_PAIN,
    link: LINKS.back,
  }),
  today('spinal-infection-risk', {
    when: all(
      at(SPINE),
      any(
        all(
          any('weak-immunity', 'recent-surgery'),
          any('getting-worse', all(RECENT, scoreFrom(7)))
        ),
        all(any('diabetes', 'steroids'), 'getting-worse', scoreFrom(6))
      )
    ),
    why: 'With your history, an infection needs ruling out even if you have no fever.',
    steps: [
      'Tell them about your other conditions, and any recent infection or injection.',
      WARNING,
    ],
    guideline: 'Yusuf and others (2019), on spinal infection',
  }),
  today('cancer-with-spinal-pain', {
    when: all(
      'cancer',
      at(SPINE),
      any(
        'night-pain',
        'weight-loss',
        'getting-worse',
        all(UNDER_3_MONTHS, any(at('upper-back', 'mid-back'), scoreFrom(7)))
      )
    ),
    why: 'After cancer, back or neck pain like this should be checked within a day.',
    steps: [
      'Ring your cancer team too, if you have one. Ask whether you need a scan.',
      WARNING,
    ],
    guideline: 'NICE NG234',
  }),
  today('spinal-pain-with-warning-sign', {
    when: any(
      all('night-pain', any('night-pain-spine', at(SPINE))),
      all('weight-loss', any('weight-loss-spine', at(SPINE))),
      all(at(BACK), 'lump', any(newly('lump'), UNDER_3_MONTHS))
    ),
    why: 'With this sign, back or neck pain should be examined by a doctor.',
    steps: ['Ask whether you need blood tests or a scan.', WARNING],
    guideline: BACK_PAIN,
    link: LINKS.back,
  }),
  today('spine-injury', {
    when: all(SPINE_INJURY, any('recent-trauma', FRAGILE_BONES, 'blood-thinners')),
    why: 'A broken bone in the spine needs ruling out.',
    steps: ['Ask whether you need an X-ray. Do not lift or bend until then.', WARNING],
    guideline: FRACTURE,
  }),
  today('sudden-back-pain-with-fragile-bones', {
    when: all(at(BACK), any('osteoporosis', 'steroids'), weeks(0, 1), scoreFrom(7)),
    why: 'A thin bone in the spine can crack without a fall, so this needs checking.',
    steps: ['Ask whether you need an X-ray. Do not lift or bend until then.'],
    guideline: FRACTURE,
  }),
  today('limb-weakness', {
    when: all('limb-weakness', NERVE_PAIN, any(not(SETTLED_HAND), 'getting-worse')),
    why: 'New weakness can mean that a nerve is under pressure, so your strength should be tested.',
    steps: [
      'Tell them what you can no longer do, such as grip or lift your foot.',
      'Call the emergency number if the weakness came on all at once, or your face droops.',
      WARNING,
    ],
    guideline: NERVE_ROOT,
    icdCode: 'R29.8',
  }),
  today('unsteady', {
    when: all(
      'unsteady',
      NERVE_PAIN,
      any(at(SPINE_OR_BUTTOCK), UNDER_3_MONTHS, 'getting-worse')
    ),
    why: 'A change in walking or in your hands can come from the spinal cord, which needs checking.',
    steps: [
      'Take care on stairs, and do not let anyone click or stretch your neck.',
      WARNING,
    ],
    guideline: 'NHS 111 Wales advice on neck problems',
    icdCode: 'R26.8',
  }),
  today('spreading-numbness-from-spine', {
    when: any(
      all('numbness', any(at(SPINE_OR_BUTTOCK), feels('radiating'))),
      NEW_IN_BOTH_LEGS
    ),
    why: 'A nerve under pressure should be tested without delay.',
    steps: ['Note where the feeling has changed.', WARNING],
    guideline: NERVE_ROOT,
  }),

  thisWeek('new-spinal-pain-after-cancer', {
    when: all('cancer', at(SPINE), UNDER_3_MONTHS),
    why: 'After cancer, new back or neck pain is always worth checking.',
    steps: ['Tell them which cancer you had, and when.', WARNING],
    guideline: 'NICE NG234',
  }),
  thisWeek('back-pain-with-fragile-bones', {
    when: all(
      at(BACK),
      RECENT,
      any(
        all(
          any('osteoporosis', 'steroids'),
          any(scoreFrom(5), at('upper-back', 'mid-back'))
        ),
        all(
          FRAGILE_BONES,
          any(
            scoreFrom(7),
            'getting-worse',
            all(at('upper-back', 'mid-back'), scoreFrom(5))
          )
        )
      )
    ),
    why: 'A thin bone in the spine can crack without a fall, so new pain should be examined.',
    steps: [
      'Ask whether you need an X-ray. Avoid heavy lifting and deep bending until then.',
    ],
    guideline: FRACTURE,
  }),
  thisWeek('slow-nerve-change', {
    when: any('limb-weakness', 'unsteady'),
    why: 'Your strength, feeling and balance should be tested.',
    steps: ['Ask whether you need nerve tests or a specialist.'],
    guideline: NERVE_ROOT,
  }),
];
