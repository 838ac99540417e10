import {
  FLANK_ZONE,
  HEAD,
  HEAD_AND_NECK,
  HIP,
  KNEE,
  LEG,
  SPINE,
  SPINE_OR_BUTTOCK,
  VEIN_ZONE,
} from '../../zones';
import {
  all,
  anotherPain,
  answerIs,
  any,
  askedIf,
  at,
  easedBy,
  feels,
  markedNew,
  not,
  onSide,
  painTest,
  scoreFrom,
  weeks,
  worseWith,
  worstAt,
} from '../conditions';
import {
  ACTIVE,
  CONSTANT,
  INJURED,
  NERVE_LIKE,
  NO_PAIN,
  ONE_SIDE,
  QUICKLY_WORSE,
  SUDDEN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  aged,
  flaring,
  named,
} from '../terms';

// What makes a serious cause more likely, and the clusters of signs that several topics read.

export const SMOKED = named('has smoked', any('smoker', 'past-smoker'));
export const AROUND_BIRTH = any('pregnant', 'recent-birth');
export const THIN_BONES = named('thin bones', any('osteoporosis', 'steroids'));
export const FRAGILE_BONES = named(
  'fragile bones',
  any(THIN_BONES, aged(70), all(aged(65), answerIs('sex', 'female', 'not-said')))
);
export const HEART_RISK = named(
  'heart risk',
  any(
    'heart-disease',
    'diabetes',
    aged(60),
    all(aged(45), any(SMOKED, 'high-blood-pressure'))
  )
);
const NEW_CLOT_RISK = any('recent-surgery', AROUND_BIRTH, 'immobile');
export const HIGH_CLOT_RISK = named(
  'high clot risk',
  any(NEW_CLOT_RISK, 'cancer', 'past-clot')
);
export const CLOT_RISK = named(
  'clot risk',
  any(HIGH_CLOT_RISK, 'oestrogen', 'long-travel')
);
export const INFECTION_RISK = named(
  'infection risk',
  any('weak-immunity', 'diabetes', 'steroids', 'recent-surgery', 'recent-infection')
);

export const HEAD_INJURY = named(
  'head injury',
  any('trauma-head', all(at(HEAD), INJURED))
);
export const SPINE_INJURY = named(
  'spine injury',
  any('trauma-spine', all(at(SPINE), INJURED))
);
export const CORD_SIGNS = named(
  'cord signs',
  any('limb-weakness', 'unsteady', 'numbness')
);
export const CLOT_SIGNS = named(
  'clot signs',
  all(
    at(VEIN_ZONE),
    ONE_SIDE,
    any(
      'hot-or-red',
      flaring('swollen'),
      all(
        'swollen',
        any(UNDER_3_MONTHS, NEW_CLOT_RISK, all(UNDER_A_YEAR, HIGH_CLOT_RISK))
      )
    )
  )
);
export const NERVES_IN_DOUBT = named(
  'nerves in doubt',
  any(
    at(HEAD_AND_NECK, SPINE_OR_BUTTOCK),
    NERVE_LIKE,
    'numbness',
    'bladder-change',
    'fever-back-pain',
    'trauma-spine',
    NO_PAIN
  )
);
/** "Nothing special" is also the quick way past the step, so the rest of the sheet must agree. */
export const NO_TRIGGER = named(
  'no trigger',
  all(
    painTest(
      'nothing named makes it worse',
      ({ triggers }) => triggers.length === 0,
      () => 'nothing special makes it worse'
    ),
    not(any(feels('stiff'), easedBy('movement'), easedBy('position'), easedBy('massage')))
  )
);
export const SUDDEN_AGONY = named(
  'sudden agony',
  any('sudden-severe', all(SUDDEN, weeks(0, 1), scoreFrom(8)))
);

export const USUAL_ATTACK = all(at(HEAD), 'usual-attack');
export const FAMILIAR_HEADACHE = named(
  'familiar headache',
  all(at(HEAD), any('usual-attack', all(weeks(52), not(QUICKLY_WORSE))))
);
/** Feeling sick with a familiar headache says nothing about an old ache elsewhere. */
export const SICK_WITH_IT = named(
  'sick with it',
  all(
    'sweaty-or-sick',
    any(
      ACTIVE,
      not(anotherPain(FAMILIAR_HEADACHE)),
      askedIf(markedNew('sweaty-or-sick'), anotherPain(at(HEAD)))
    )
  )
);

export const REPLACED_JOINT = named(
  'replaced joint',
  any(all(at(HIP, 'thigh-front'), 'hip-replaced'), all(at(KNEE), 'knee-replaced'))
);
export const TESTICLE_PAIN = named(
  'sore testicle',
  askedIf(
    'testicle-pain',
    all(at(FLANK_ZONE), not(any(answerIs('sex', 'female'), AROUND_BIRTH)))
  )
);

const LEG_NERVE = all(at(LEG), NERVE_LIKE);
export const NEW_IN_BOTH_LEGS = named(
  'new in both legs',
  all(
    LEG_NERVE,
    ACTIVE,
    any(
      onSide('both'),
      all(onSide('left'), anotherPain(LEG_NERVE, onSide('right'))),
      all(onSide('right'), anotherPain(LEG_NERVE, onSide('left')))
    )
  )
);
// A follow-up answered "no" does not outweigh a pain on the map.
export const FEVER_WITH_SPINE = all(
  'fever',
  any('fever-back-pain', at(SPINE_OR_BUTTOCK))
);
// Trapped nerves, inflamed spines and joints that are lain on are also worst at night.
export const ACHES_AT_NIGHT = named(
  'aches at night',
  all(
    worstAt('night'),
    not(feels('tingling')),
    not(easedBy('movement')),
    not(worseWith('lying'))
  )
);
export const UNRELENTING = named(
  'unrelenting',
  any(CONSTANT, NO_TRIGGER, ACHES_AT_NIGHT)
);
