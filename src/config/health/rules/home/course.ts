import { LINKS } from '../../links';
import { HIP, JOINT, LEG, SPINE } from '../../zones';
import { all, any, at, not, painTest, scoreFrom, weeks, worseWith } from '../conditions';
import { PAIN_MONITORING, homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { ANY_RED_FLAG, LASTING, NERVE_LIKE, aged } from '../terms';
import { EASING, FLARE, STALLED } from '../trends';
import { REPLACED_JOINT } from '../warnings/risks';
import { FEELS_HEAT, FRESH_SPRAIN, MAY_WARM, THIN_BONES } from './person';

const NOTHING_UNUSUAL = all(
  painTest('no sign ticked', ({ signs }) => signs.length === 0),
  not(any(ANY_RED_FLAG, 'cancer', scoreFrom(7)))
);

/** For today, so they come before the rest. */
export const FIRST_AID_RULES = [
  homeCare('sprain-care', {
    when: FRESH_SPRAIN,
    title: 'Look after a fresh strain or sprain',
    why: 'Most feel much better within two weeks.',
    steps: [
      'Rest it for two days, then move it gently.',
      only(FEELS_HEAT, 'Use a wrapped cold pack for 15 minutes.'),
      'Use no heat or massage at first.',
      only(
        'blood-thinners',
        'On blood thinners, get help the same day if it swells or bruises.'
      ),
      only(at('calf'), NETS.calf),
      only(at(LEG), NETS.weight),
      only(not(at(LEG)), 'Cannot use it? Get help the same day.'),
    ],
    guideline: 'NHS advice on sprains and strains',
  }),
  homeCare('flare-up', {
    when: FLARE,
    title: 'Settle a flare-up',
    why: 'A bad spell seldom means new damage.',
    steps: [
      'Do half your usual amount for two or three days.',
      only(MAY_WARM, 'Use a wrapped warm pack for 15 minutes.'),
      'Build up again once it settles overnight.',
    ],
    guideline: PAIN_MONITORING,
  }),
];

export const OUTLOOK_RULES = [
  homeCare('worst-days', {
    when: all(at(SPINE, JOINT, LEG), scoreFrom(7), weeks(3), not(FLARE)),
    title: 'Have a plan for the worst days',
    why: 'Stopping altogether makes starting again harder.',
    steps: [
      'Do half your usual amount, in short spells.',
      only(MAY_WARM, 'Use a wrapped warm pack for 15 minutes.'),
      'Build up again once it settles overnight.',
    ],
    guideline: PAIN_MONITORING,
  }),
  homeCare('keep-it-up', {
    when: all(EASING, not(any(FLARE, STALLED))),
    title: 'Keep going: it is working',
    why: 'Two points is a real gain.',
    steps: [
      'Stay active on good days too.',
      'Bring back one activity that you have missed.',
    ],
    guideline: 'Salaffi and others (2004); Steffens and others (2016)',
    link: LINKS.activity,
  }),
  homeCare('no-scan-needed-for-spine', {
    when: all(
      at(SPINE),
      NOTHING_UNUSUAL,
      not(all(NERVE_LIKE, weeks(6))),
      not(any(THIN_BONES, 'pregnant', at('tailbone')))
    ),
    title: 'You can start moving without a scan',
    why: 'A scan rarely changes the treatment.',
    steps: [
      'Judge by what you can do: scans show wear in pain-free people too.',
      'Ask again if the pain changes.',
    ],
    allClear: true,
    guideline: 'NICE NG59',
  }),
  homeCare('no-x-ray-needed-for-joint', {
    when: all(
      at(JOINT),
      LASTING,
      aged(45),
      worseWith('walking', 'stairs', 'kneeling', 'getting-up', 'gripping', 'standing'),
      NOTHING_UNUSUAL,
      not(any(NERVE_LIKE, REPLACED_JOINT, all(at(HIP), any(THIN_BONES, 'falls'))))
    ),
    title: 'You can start moving without an X-ray',
    why: 'An X-ray rarely changes the treatment.',
    steps: [
      'Judge your progress by what you can do.',
      'Ask again if the joint swells, locks or quickly gets worse.',
    ],
    allClear: true,
    guideline: 'NICE NG226',
  }),
];
