import { LINKS } from '../../links';
import { ARM, BACK, BACK_DOWN, CHEST_SPINE, LEG, NECK, SPINE } from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  feels,
  onSide,
  scoreFrom,
} from '../conditions';
import { GENERAL_PRACTICE, emergency } from '../levels';
import {
  ACTIVE,
  DOWN_BOTH_LEGS,
  FRESH,
  INJURED,
  NERVE_LIKE,
  NO_PAIN,
  RECENT,
  SUDDEN,
  aged,
  named,
} from '../terms';
import { BACK_PAIN } from './advice';
import {
  CORD_SIGNS,
  FEVER_WITH_SPINE,
  NERVES_IN_DOUBT,
  NEW_IN_BOTH_LEGS,
  SPINE_INJURY,
} from './risks';

const CAUDA_EQUINA = {
  guideline: 'NHS advice on cauda equina syndrome',
  link: LINKS.back,
};
const ASK =
  'Ask about “cauda equina” (KAW-da ee-KWY-na): squeezed nerves in the lower back.';
const KEEP_STILL = 'Keep your neck and back as still as you can until help comes.';

const LOW_NERVES = named(
  'low nerves in doubt',
  any(at(SPINE), all(at(LEG), NERVES_IN_DOUBT), NO_PAIN)
);

export const CORD_RULES = [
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
    when: any(
      askedIf('saddle-numbness', LOW_NERVES, at('groin')),
      all('numbness', 'numbness-saddle')
    ),
    why: 'The nerves to this area also work your bladder and bowel, and they need checking at once.',
    steps: [ASK],
    ...CAUDA_EQUINA,
  }),
  emergency('both-legs-affected', {
    when: any(
      askedIf('both-legs', LOW_NERVES),
      all(NEW_IN_BOTH_LEGS, anotherPain(at(BACK))),
      all(at(BACK), DOWN_BOTH_LEGS, ACTIVE),
      all(at(BACK_DOWN), onSide('both'), NERVE_LIKE, ACTIVE, 'limb-weakness'),
      all(at(BACK), any(FRESH, 'getting-worse'), 'limb-weakness', 'unsteady')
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
  emergency('cord-signs-at-risk', {
    when: all(
      at(SPINE),
      ACTIVE,
      CORD_SIGNS,
      any(
        'blood-thinners',
        'weak-immunity',
        'recent-surgery',
        'skin-broken',
        'sudden-severe',
        all(at('neck', CHEST_SPINE), SUDDEN)
      )
    ),
    why: 'A bleed or an infection pressing on the nerves needs ruling out at once.',
    steps: ['Name any blood thinner, and any recent operation or injection.'],
    guideline: GENERAL_PRACTICE,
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
];
