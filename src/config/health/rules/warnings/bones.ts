import { HIP, KNEE, THIGH } from '../../zones';
import {
  all,
  answerIs,
  any,
  askedIf,
  at,
  atLeast,
  feels,
  not,
  scoreFrom,
  weeks,
  worseWith,
  worstAt,
} from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import {
  ACTIVE,
  DEEP,
  ONE_SIDE,
  RECENT,
  SUDDEN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  UP_TO_6_MONTHS,
  aged,
  named,
} from '../terms';
import { AROUND_BIRTH, FRAGILE_BONES, THIN_BONES, UNRELENTING } from './risks';

const STRESS = 'Ask about a stress fracture. An early X-ray can miss one.';

const SPORT = named(
  'trains',
  any('more-training', worseWith('running', 'sport'), answerIs('activity', 'high'))
);
const LIKE_JOINT_OR_MUSCLE = any(
  feels('stiff', 'pulling'),
  SUDDEN,
  worseWith('socks', 'sitting', 'kneeling', 'twisting', 'turning-in-bed')
);
const BONE_MEDICINE = all(
  at(HIP, THIGH),
  askedIf('bone-medicine', aged(50), THIN_BONES, 'cancer')
);

export const BONE_RULES = [
  today('hip-stress-fracture-signs', {
    when: any(
      all(
        at(HIP, 'thigh-front'),
        UP_TO_6_MONTHS,
        'hurts-each-step',
        any(
          'more-training',
          all('getting-worse', SPORT),
          all(UNDER_3_MONTHS, FRAGILE_BONES),
          all(ACTIVE, scoreFrom(7)),
          'cancer'
        )
      ),
      all(
        at(HIP),
        DEEP,
        UNDER_3_MONTHS,
        'getting-worse',
        any('more-training', all(worseWith('walking'), SPORT))
      ),
      all(BONE_MEDICINE, 'hurts-each-step')
    ),
    why: 'A hip or thigh bone can crack with no fall, and needs protecting early.',
    steps: ['Keep weight off that leg.', 'Do not run, hop or stretch it.', STRESS],
    guideline: GENERAL_PRACTICE,
  }),
  today('sickle-cell-pain', {
    when: all(ACTIVE, scoreFrom(7), askedIf('sickle-cell', at(HIP))),
    why: 'With sickle cell disease, strong new pain needs treating quickly.',
    steps: [
      'Ring your sickle cell team, and follow your pain plan.',
      'Call the emergency number for a fever, chest pain or trouble breathing.',
    ],
    guideline: GENERAL_PRACTICE,
  }),

  thisWeek('stress-fracture-signs', {
    when: all(
      UP_TO_6_MONTHS,
      any(
        all(
          at('shin', 'ankle', 'foot', 'thigh-front', 'groin', 'sacrum'),
          any(ONE_SIDE, 'bone-tender'),
          any(
            all(
              'more-training',
              any(
                'bone-tender',
                'hurts-each-step',
                'swollen',
                worstAt('night'),
                'getting-worse'
              )
            ),
            all(
              'bone-tender',
              any(
                'hurts-each-step',
                'getting-worse',
                all(at('shin', 'foot'), any('swollen', SPORT)),
                THIN_BONES
              )
            )
          )
        ),
        all(
          at('heel', 'buttock', 'thigh-back', 'calf', KNEE),
          'hurts-each-step',
          atLeast(2, 'bone-tender', 'getting-worse', 'swollen'),
          any('more-training', THIN_BONES)
        ),
        all(
          at('groin'),
          DEEP,
          weeks(1),
          // In the young, pain on both sides is nearly always the pubic joint.
          any(ONE_SIDE, aged(40)),
          worseWith('walking', 'running'),
          any(
            'hurts-each-step',
            all(
              not(LIKE_JOINT_OR_MUSCLE),

              // From 45, months of this is usually wear.
              any(UNDER_3_MONTHS, not(aged(45)), SPORT, THIN_BONES)
            )
          )
        ),
        all(
          at(HIP),
          any(
            all(
              RECENT,
              scoreFrom(6),
              any(worseWith('walking', 'standing', 'getting-up'), SUDDEN, UNRELENTING),
              FRAGILE_BONES
            ),
            all('hurts-each-step', AROUND_BIRTH)
          )
        ),
        all(at('shin', 'heel', 'foot'), ONE_SIDE, weeks(2), 'swollen', SPORT),
        all(
          at('buttock', 'sacrum'),
          'hurts-each-step',
          any('more-training', FRAGILE_BONES, 'recent-birth')
        )
      )
    ),
    why: 'A bone can crack with no fall. It heals well when it is rested early.',
    steps: ['Do not run or jump, and walk only as far as you must.', STRESS],
    guideline: GENERAL_PRACTICE,
  }),
  thisWeek('thigh-pain-on-bone-medicine', {
    when: all(BONE_MEDICINE, any(at(THIGH), UNDER_A_YEAR, 'getting-worse')),
    why: 'Rarely, the thigh bone weakens after years of this medicine. An ache comes first.',
    steps: [
      'Ask about an X-ray of the whole thigh bone.',
      'Walk as little as you can. Ask before you stop the medicine.',
    ],
    guideline: 'MHRA advice on bisphosphonates',
  }),
  thisWeek('hip-blood-supply', {
    when: all(
      at(HIP),
      DEEP,
      weeks(2),
      any(
        all(
          any(at('groin'), 'getting-worse', 'hurts-each-step'),
          any('steroids', 'weak-immunity', 'heavy-drinking', 'sickle-cell')
        ),
        all('hurts-each-step', 'getting-worse', any(UP_TO_6_MONTHS, not(aged(50))))
      )
    ),
    why: 'The hip bone and its blood supply should be checked before you load it.',
    steps: [
      'Ask whether you need a scan. An early X-ray can look normal.',
      'Use a stick, and do not run or jump.',
    ],
    guideline: 'NHS referral advice on avascular necrosis',
  }),
];
