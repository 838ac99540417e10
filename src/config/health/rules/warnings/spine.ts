import { LINKS } from '../../links';
import { BACK, CHEST_SPINE, SPINE } from '../../zones';
import { all, any, at, scoreFrom, weeks, worstAt } from '../conditions';
import { thisWeek, today } from '../levels';
import {
  ADVANCING,
  CONSTANT,
  FRESH,
  NERVE_LIKE,
  QUICKLY_WORSE,
  RECENT,
  SUDDEN,
  UNDER_3_MONTHS,
  UP_TO_6_MONTHS,
  WORSE_THIS_YEAR,
  aged,
  newly,
} from '../terms';
import { BACK_PAIN, CORD_WARNING } from './advice';
import {
  AROUND_BIRTH,
  FEVER_WITH_SPINE,
  FRAGILE_BONES,
  SPINE_INJURY,
  THIN_BONES,
  UNRELENTING,
} from './risks';

const FRACTURE = 'Henschke and others (2009), on signs of spinal fracture';

export const SPINE_RULES = [
  today('fever-with-back-pain', {
    when: FEVER_WITH_SPINE,
    why: 'An infection in the spine or a kidney needs ruling out.',
    steps: ['Tell them that you have a fever with this pain.', CORD_WARNING],
    guideline: BACK_PAIN,
    link: LINKS.back,
  }),
  today('spinal-infection-risk', {
    when: all(
      at(SPINE),
      any(
        all(
          any('weak-immunity', 'recent-surgery', 'skin-broken'),
          any(WORSE_THIS_YEAR, 'bone-tender', all(UNDER_3_MONTHS, scoreFrom(7)))
        ),
        all(RECENT, any(scoreFrom(6), 'getting-worse', CONSTANT), 'recent-infection'),
        all(
          ADVANCING,
          any('bone-tender', all(scoreFrom(6), any(QUICKLY_WORSE, UNRELENTING))),
          any('diabetes', 'steroids', 'kidney-disease', 'heavy-drinking')
        )
      )
    ),
    why: 'With your history, an infection needs ruling out even if you have no fever.',
    steps: [
      'Tell them about your other conditions, and any recent infection or injection.',
      CORD_WARNING,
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
        'bone-tender',
        all(
          UNDER_3_MONTHS,
          any(at(CHEST_SPINE), scoreFrom(7), worstAt('night'), NERVE_LIKE)
        )
      )
    ),
    why: 'After cancer, back or neck pain like this should be checked within a day.',
    steps: [
      'Ring your cancer team too, if you have one. Ask whether you need a scan.',
      CORD_WARNING,
    ],
    guideline: 'NICE NG234',
  }),
  today('spinal-pain-with-warning-sign', {
    when: any(
      all('night-pain', any('night-pain-spine', at(SPINE))),
      all('weight-loss', any('weight-loss-spine', at(SPINE))),
      all(at(BACK), any(newly('lump'), all('lump', UNDER_3_MONTHS)))
    ),
    why: 'With this sign, back or neck pain should be examined by a doctor.',
    steps: ['Ask whether you need blood tests or a scan.', CORD_WARNING],
    guideline: BACK_PAIN,
    link: LINKS.back,
  }),
  today('spine-injury', {
    when: all(
      SPINE_INJURY,
      any(
        'recent-trauma',
        FRAGILE_BONES,
        'blood-thinners',
        all(at('neck', CHEST_SPINE, 'lower-back'), 'bone-tender')
      )
    ),
    why: 'A broken bone in the spine needs ruling out.',
    steps: [
      'Ask whether you need an X-ray. Do not lift or bend until then.',
      CORD_WARNING,
    ],
    guideline: FRACTURE,
  }),
  today('sudden-back-pain-with-fragile-bones', {
    when: all(
      at(BACK),
      FRESH,
      scoreFrom(7),
      any(THIN_BONES, all(any(SUDDEN, 'bone-tender'), FRAGILE_BONES))
    ),
    why: 'A thin bone in the spine can crack without a fall, so this needs checking.',
    steps: ['Ask whether you need an X-ray. Do not lift or bend until then.'],
    guideline: FRACTURE,
  }),

  thisWeek('new-spinal-pain-after-cancer', {
    when: all('cancer', at(SPINE), any(UP_TO_6_MONTHS, worstAt('night'))),
    why: 'After cancer, new back or neck pain is always worth checking.',
    steps: ['Tell them which cancer you had, and when.', CORD_WARNING],
    guideline: 'NICE NG234',
  }),
  thisWeek('back-pain-with-fragile-bones', {
    when: all(
      at(CHEST_SPINE, 'lower-back', 'sacrum'),
      UP_TO_6_MONTHS,
      any(
        all(THIN_BONES, any(scoreFrom(5), at(CHEST_SPINE))),
        all(
          weeks(0, 13),
          any(scoreFrom(7), 'getting-worse', all(at(CHEST_SPINE), scoreFrom(5))),
          FRAGILE_BONES
        ),
        all('bone-tender', any(aged(50), 'getting-worse', scoreFrom(7), AROUND_BIRTH))
      )
    ),
    why: 'A thin bone in the spine can crack without a fall, so new pain should be examined.',
    steps: [
      'Ask whether you need an X-ray. Avoid heavy lifting and deep bending until then.',
    ],
    guideline: FRACTURE,
  }),
  thisWeek('rising-back-pain-over-50', {
    when: all(
      ADVANCING,
      any(
        all(at(CHEST_SPINE, 'ribs'), aged(50), weeks(2)),
        all(
          at(BACK),
          aged(60),
          weeks(3),
          any(CONSTANT, worstAt('night'), scoreFrom(7), 'bone-tender')
        )
      )
    ),
    why: 'At your age, a pain here that keeps building calls for a check of the bones and blood.',
    steps: ['Ask whether you need blood tests and an X-ray.', CORD_WARNING],
    guideline: 'NICE NG12',
  }),
];
