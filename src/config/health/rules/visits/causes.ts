import { FOOT, HEAD, LIMB, WALKING_MUSCLES } from '../../zones';
import { all, any, at, feels, not, onSide, weeks, worseWith } from '../conditions';
import { GENERAL_PRACTICE, dentist, doctor } from '../levels';
import { NETS } from '../safetyNets';
import { NERVE_LIKE, aged } from '../terms';

export const CAUSE_RULES = [
  doctor('chest-or-belly-pain', {
    when: any(
      at('abdomen'),
      all(
        at('chest', 'neck-front'),
        any(
          weeks(2),
          not(worseWith('twisting', 'lifting', 'sport', 'lying', 'turning-head'))
        )
      )
    ),
    title: 'Have a doctor find the cause',
    why: 'Pain here is not always muscular.',
    steps: [
      'Note whether meals, breathing or effort change it.',
      'Severe pain, breathless, sweaty or faint? Call the emergency number.',
    ],
    topic: 'the cause',
    ask: 'Could this come from something other than a muscle?',
    guideline: GENERAL_PRACTICE,
  }),
  doctor('nerve-assessment', {
    when: any(
      all(feels('tingling'), any(weeks(3), at('shoulder'))),
      all(at(FOOT), onSide('both'), feels('burning'), weeks(3))
    ),
    title: 'Have the nerve checked',
    why: 'A simple examination can find the cause.',
    steps: [
      'Ask for a test of feeling, strength and reflexes.',
      'Note exactly where you feel it.',
      NETS.nerve,
    ],
    topic: 'a nerve check',
    ask: 'Do I need nerve tests or blood tests?',
    guideline: GENERAL_PRACTICE,
    icdCode: 'R20.2',
  }),
  doctor('diabetes-foot-check', {
    when: all('diabetes', at(FOOT), any(NERVE_LIKE, feels('burning'))),
    title: 'Ask for a diabetes foot check',
    why: 'Diabetes can dull these nerves.',
    steps: [
      'Have the feeling and pulses in your feet checked.',
      'Any sore on your foot? Get help the same day.',
    ],
    topic: 'a foot check',
    ask: 'Has diabetes affected my feet?',
    guideline: GENERAL_PRACTICE,
  }),
  doctor('circulation-check', {
    when: any(
      all(at(WALKING_MUSCLES), 'walking-cramp'),
      all(
        at('calf'),
        worseWith('walking'),
        weeks(4),
        any('smoker', 'diabetes', 'heart-disease', aged(60))
      ),
      all(at(LIMB), 'cold-or-pale')
    ),
    title: 'Have your circulation checked',
    why: 'A simple test shows the blood flow.',
    steps: [
      'Have the pulses in the limb checked.',
      'Suddenly cold, pale or numb? Call the emergency number.',
    ],
    topic: 'your circulation',
    ask: 'Is enough blood reaching the limb?',
    guideline: GENERAL_PRACTICE,
  }),
  doctor('lump-or-swelling', {
    when: any('lump', all('swollen', at(LIMB), weeks(2))),
    title: 'Show your doctor the swelling',
    why: 'Swelling that stays should be seen.',
    steps: [
      'Take a photo of the swelling, to show any change.',
      'Turns hot or red? Get help the same day.',
    ],
    topic: 'the swelling',
    ask: 'What is this swelling?',
    guideline: GENERAL_PRACTICE,
  }),
  doctor('recurring-headache', {
    when: all(
      at(HEAD),
      any(weeks(4), 'stiff-neck-or-light', 'sweaty-or-sick', 'tender-scalp')
    ),
    title: 'Talk to your doctor about your headaches',
    why: 'Each kind has its own treatment.',
    steps: [
      'Keep a headache diary for two weeks.',
      'Have your eyes and blood pressure tested.',
    ],
    topic: 'your headaches',
    ask: 'Which kind of headache is this?',
    guideline: 'NHS advice on headaches',
  }),
  dentist('dentist', {
    when: all(at('jaw'), any(weeks(2), worseWith('chewing'))),
    title: 'Book a dentist',
    why: 'A dentist can check your teeth and jaw joint.',
    steps: [
      'Say if you clench or grind, or your jaw clicks.',
      'Say if a tooth is sore to bite on.',
    ],
    ask: 'Is it my teeth, or the jaw joint?',
    guideline: 'NHS advice on jaw pain',
  }),
];
