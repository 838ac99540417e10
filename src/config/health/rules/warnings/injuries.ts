import { AROUND_HIP, ELBOW, FOOT, HAND, HIP, KNEE, LIMB } from '../../zones';
import { all, any, at, onSide, scoreFrom } from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import {
  ACTIVE,
  ADVANCING,
  INJURED,
  JUST_INJURED,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  aged,
  flaring,
  newly,
} from '../terms';
import { SPRAINS } from './advice';
import { FRAGILE_BONES } from './risks';

const X_RAY = 'Ask whether you need an X-ray, and keep weight off it until then.';

export const INJURY_RULES = [
  today('cannot-use', {
    when: any(
      all(INJURED, any('cannot-use', 'snap')),
      all(
        at(LIMB),
        any(newly('cannot-use'), all('cannot-use', any(UNDER_3_MONTHS, ADVANCING)))
      )
    ),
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
      at(FOOT, 'shin', HAND, 'forearm', ELBOW),
      INJURED,
      any(
        'bone-tender',
        all(at(HAND), 'recent-trauma', any('swollen', scoreFrom(4))),
        all(at('foot'), 'swollen', any('hurts-each-step', 'big-bruise'))
      )
    ),
    why: 'A small break can feel like a sprain, so the bone needs checking.',
    steps: [X_RAY],
    guideline: 'Ottawa ankle and foot rules',
  }),
  today('injury-with-fragile-bones', {
    when: all(
      JUST_INJURED,
      any(
        at(HIP),
        'recent-trauma',
        all(at(LIMB), 'swollen'),
        all(at(AROUND_HIP), 'hurts-each-step'),
        scoreFrom(6)
      ),
      FRAGILE_BONES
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
        flaring('locks-or-gives-way'),
        all('locks-or-gives-way', INJURED),
        all(flaring('swollen'), scoreFrom(7))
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

  thisWeek('bone-still-tender', {
    when: all(at(HAND, 'foot'), UNDER_A_YEAR, 'after-injury', 'bone-tender'),
    why: 'A bone that stays sore to press after an injury may have a small break.',
    steps: ['Ask whether you need an X-ray, even if an earlier one was clear.'],
    guideline: GENERAL_PRACTICE,
  }),
];
