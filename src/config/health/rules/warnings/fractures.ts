import { AROUND_HIP, ELBOW, HAND, HIP, LIMB, SHOULDER, zone } from '../../zones';
import { all, any, at, feels, not, onSide, scoreFrom } from '../conditions';
import { GENERAL_PRACTICE, emergency } from '../levels';
import { INJURED, JUST_INJURED, UNDER_A_WEEK, flaring } from '../terms';
import { SPRAINS } from './advice';
import { FRAGILE_BONES } from './risks';

const SUPPORT = 'Keep the injured part still and supported. Do not try to straighten it.';

const NEAR_BONE = zone(
  'forearm, wrist, hand, hip, shin or foot',
  'forearm',
  HAND,
  'hip',
  'shin',
  'foot'
);

export const FRACTURE_RULES = [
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
      any(
        at(NEAR_BONE),
        // Many a sprained ankle pops. It is still seen the same day.
        all(at('ankle'), any(scoreFrom(7), 'bone-tender')),
        all(at(ELBOW), 'recent-trauma'),
        all('cannot-use', not(at('achilles', 'calf', 'heel')))
      )
    ),
    why: 'A broken bone needs ruling out at once.',
    steps: [SUPPORT],
    guideline: SPRAINS,
  }),
  emergency('injury-with-numbness', {
    when: all(
      at(LIMB),
      JUST_INJURED,
      any('numbness', all(feels('tingling'), UNDER_A_WEEK))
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
        'sudden-severe',
        all(
          any(INJURED, flaring('cannot-use')),
          any(FRAGILE_BONES, 'cancer', 'hip-replaced')
        )
      )
    ),
    why: 'A broken hip needs ruling out at once.',
    steps: ['Do not try to stand or walk. Keep warm while you wait.'],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('serious-trunk-injury', {
    when: any(
      all(
        at('chest', 'ribs', 'abdomen'),
        JUST_INJURED,
        any(
          'hard-impact',
          'trauma-serious',
          'sweaty-or-sick',
          all(at('abdomen'), 'recent-trauma', any('blood-thinners', scoreFrom(7)))
        )
      ),
      // A bleeding spleen is felt in the left shoulder.
      all(at(SHOULDER), onSide('left'), JUST_INJURED, 'unchanged-by-movement')
    ),
    why: 'An injury inside the chest or belly needs ruling out at once.',
    steps: ['Stay still, and do not eat or drink.'],
    guideline: GENERAL_PRACTICE,
  }),
];
