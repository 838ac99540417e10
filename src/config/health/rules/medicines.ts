import { rulesOut } from '@/config/patterns/cautions';

import { all, not } from './conditions';
import { only, selfCare } from './levels';
import { NO_PAIN } from './terms';

export const MEDICINE_RULES = [
  selfCare('no-ibuprofen', {
    when: all(not(NO_PAIN), rulesOut('tablets')),
    title: 'Do not take ibuprofen for this pain',
    why: 'Anti-inflammatory painkillers may not be safe for you.',
    steps: [
      'Leave out naproxen and aspirin too, unless prescribed.',
      only(rulesOut('gel'), 'Do not use their gels either.'),
      'Ask a pharmacist what you can take.',
      'Keep taking your prescribed medicines.',
    ],
    warning: true,
    guideline: 'NHS advice on ibuprofen and other NSAIDs',
  }),
];
