import { BACK, CHEST_SPINE, FLANK_ZONE, TRUNK } from '../../zones';
import { all, answerFrom, any, askedIf, at, scoreFrom, weeks } from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek } from '../levels';
import { ACTIVE, ONE_SIDE, QUICKLY_WORSE, UNDER_A_WEEK, aged } from '../terms';
import { LIE_STILL } from './advice';
import { AROUND_BIRTH, NO_TRIGGER, SUDDEN_AGONY, TESTICLE_PAIN } from './risks';

const ANEURYSM = 'nidirect advice on aortic aneurysm';

export const BELLY_RULES = [
  emergency('sudden-severe-trunk-pain', {
    when: any(
      all(at('chest', 'abdomen', 'upper-back', 'shoulder-blade'), SUDDEN_AGONY),
      all(at('upper-back', 'shoulder-blade'), UNDER_A_WEEK, scoreFrom(9), NO_TRIGGER),
      all(at('groin'), 'sudden-severe'),
      all(
        at(BACK, 'ribs'),
        'sudden-severe',
        any(
          aged(50),
          'blood-thinners',
          'heart-disease',
          'high-blood-pressure',
          'sweaty-or-sick',
          all(scoreFrom(8), NO_TRIGGER),
          'unchanged-by-movement',
          AROUND_BIRTH
        )
      )
    ),
    why: 'Pain this sudden and strong can come from inside the body, so it needs checking at once.',
    steps: [LIE_STILL, 'Say that the pain was sudden and severe.'],
    guideline: ANEURYSM,
  }),
  emergency('main-artery-signs', {
    when: all(
      at(FLANK_ZONE),
      ACTIVE,
      scoreFrom(7),
      any(
        all(aged(55), 'belly-pulse'),
        all(aged(60), any('sweaty-or-sick', 'unchanged-by-movement'))
      )
    ),
    why: 'At your age, pain like this can come from inside the belly, so it needs checking at once.',
    steps: [LIE_STILL],
    guideline: ANEURYSM,
  }),
  emergency('severe-belly-pain', {
    when: any(
      all(at('abdomen'), ACTIVE, scoreFrom(9)),
      all(at('abdomen'), ACTIVE, scoreFrom(7), any('fever', 'sweaty-or-sick')),
      all(at('groin'), ONE_SIDE, weeks(0, 0), scoreFrom(7), 'sweaty-or-sick'),
      all(
        at('abdomen', 'groin'),
        'lump',
        any('sweaty-or-sick', all(ACTIVE, scoreFrom(7)))
      ),
      all(at(FLANK_ZONE), 'waves-to-groin', 'fever')
    ),
    why: 'Pain like this can need hospital treatment, so it should be checked at once.',
    steps: [LIE_STILL],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('bleeding-from-gut', {
    when: askedIf(
      'black-stools',
      at(TRUNK, CHEST_SPINE),
      'blood-thinners',
      'stomach-ulcer',
      answerFrom('painkiller-days', 10)
    ),
    why: 'Bleeding from the stomach needs ruling out at once.',
    steps: ['Take no ibuprofen or aspirin. Name every medicine that you take.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'K92.2',
  }),
  emergency('sudden-testicle-pain', {
    when: all(
      at(FLANK_ZONE),
      TESTICLE_PAIN,
      any(UNDER_A_WEEK, QUICKLY_WORSE, 'sweaty-or-sick')
    ),
    why: 'A twisted testicle needs ruling out at once. It must be treated within hours.',
    steps: ['Say when the testicle began to hurt. Do not eat or drink.'],
    guideline: 'NHS advice on testicular torsion',
    icdCode: 'N50.8',
  }),

  thisWeek('belly-pulse', {
    when: any(
      askedIf('belly-pulse', all(at(FLANK_ZONE), aged(55))),
      all(at('abdomen'), 'lump', aged(55))
    ),
    why: 'A simple scan can check the main artery in your belly.',
    steps: [
      'Avoid heavy lifting until then.',
      'Call the emergency number for sudden, strong back or belly pain.',
    ],
    guideline: ANEURYSM,
    icdCode: 'R19.0',
  }),
];
