import { LINKS } from '../links';
import { beganBeforeAge } from '../steps';
import {
  ARM,
  BACK,
  FOOT,
  HEAD,
  JOINT,
  LEG,
  LIMB,
  SPINE_OR_BUTTOCK,
  WALKING_MUSCLES,
} from '../zones';
import {
  all,
  anotherPain,
  answerFrom,
  answerIs,
  any,
  at,
  atLeast,
  easedBy,
  feels,
  not,
  onSide,
  painTest,
  scoreFrom,
  weeks,
  worseWith,
  worstAt,
} from './conditions';
import { GENERAL_PRACTICE, dentist, doctor, pharmacist } from './levels';
import { LASTING, NERVE_LIKE, SOME_PAIN, aged } from './terms';
import { RISING } from './trends';

const INFLAMED_BACK_FEATURES = [
  painTest(
    'began before age 35',
    (pain, answers) => beganBeforeAge(35, pain, answers),
    () => 'it began before you were 35'
  ),
  'wakes-second-half',
  any('buttock-pain', at('buttock'), anotherPain(at('buttock'))),
  any('eases-with-movement', easedBy('movement')),
  'nsaid-helps',
  'inflammatory-history',
  'past-arthritis',
  'past-enthesitis',
] as const;
const YOUNG_LASTING_BACK = all(
  at(BACK, 'buttock'),
  LASTING,
  painTest('began before age 45', (pain, answers) => beganBeforeAge(45, pain, answers))
);

export const VISIT_RULES = [
  doctor('inflammatory-back-pattern', {
    when: all(YOUNG_LASTING_BACK, atLeast(4, ...INFLAMED_BACK_FEATURES)),
    title: 'Ask your doctor about a joint specialist',
    why: 'Back pain like this can come from inflammation in the spine, which has its own treatment.',
    steps: [
      'Ask whether you should see a joint specialist (rheumatologist).',
      'Say how old you were when the back pain began.',
    ],
    guideline: 'NICE NG65',
  }),
  doctor('blood-tests-for-back', {
    when: all(
      YOUNG_LASTING_BACK,
      any(
        atLeast(3, ...INFLAMED_BACK_FEATURES),
        'morning-stiffness',
        all(worstAt('morning'), easedBy('movement')),
        'inflammatory-history'
      )
    ),
    title: 'Ask your doctor about blood tests',
    why: 'Blood tests can help to show whether inflammation plays a part.',
    steps: [
      'Ask whether blood tests for inflammation would help.',
      'Ask whether to include a test called HLA-B27.',
    ],
    guideline: 'NICE NG65',
  }),
  doctor('blood-tests-for-joints', {
    when: any(
      all(at(LIMB, SPINE_OR_BUTTOCK), 'morning-stiffness', weeks(3)),
      all(at(JOINT, 'achilles', 'heel'), 'inflammatory-history', any('swollen', weeks(6)))
    ),
    title: 'Ask your doctor about blood tests',
    why: 'Blood tests can help to show whether inflammation plays a part.',
    steps: [
      'Ask whether blood tests for inflammation would help.',
      'Note how long you are stiff each morning for a week.',
    ],
    guideline: 'NICE NG226 and QS33',
  }),
  doctor('pain-rising-with-exercise', {
    when: RISING,
    title: 'Have your rising pain checked',
    why: 'Pain should not keep climbing from week to week, so the cause and the plan need a fresh look.',
    steps: [
      'Take your report, with its pain chart, to the visit.',
      'Leave out any exercise that hurts until then.',
    ],
    guideline: 'Pain-monitoring model (Silbernagel and others, 2007)',
  }),
  doctor('severe-or-worsening-pain', {
    when: any('getting-worse', scoreFrom(8)),
    title: 'Book a visit with your doctor',
    why: 'Pain that is strong or getting worse is worth examining.',
    steps: [
      'Tell them how the pain has changed, and ask about pain relief.',
      'Ring sooner if it stops you sleeping or walking, or you feel unwell.',
    ],
    guideline: 'NHS advice on joint and back pain',
  }),
  doctor('lasting-nerve-pain', {
    when: all(at(SPINE_OR_BUTTOCK, LEG, ARM), feels('radiating'), weeks(6), scoreFrom(6)),
    title: 'Ask about a specialist opinion',
    why: 'Strong nerve pain that is no better after six weeks is worth a specialist’s view.',
    steps: [
      'Ask about a referral, and whether a scan would change your treatment.',
      'Get help the same day if a limb gets weaker.',
    ],
    guideline: 'NICE NG59; NHS spinal service referral advice',
  }),
  doctor('nerve-assessment', {
    when: any(
      all(feels('tingling'), any(weeks(3), at('shoulder'))),
      all(at(FOOT), onSide('both'), feels('burning'), weeks(3))
    ),
    title: 'Have the nerve checked',
    why: 'Tingling or burning that stays is worth a simple test of feeling, strength and reflexes.',
    steps: [
      'Note exactly where you feel it, and ask whether you need nerve or blood tests.',
      'Ring sooner if it spreads, or you get weak or clumsy.',
    ],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R20.2',
  }),
  doctor('diabetes-foot-check', {
    when: all('diabetes', at(FOOT), any(NERVE_LIKE, feels('burning'))),
    title: 'Ask for a diabetes foot check',
    why: 'Diabetes can dull the nerves of the feet, so sores are easy to miss.',
    steps: [
      'Ask for a check of the feeling and pulses in your feet.',
      'Look at your feet every day, and get help the same day for any sore.',
    ],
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
    why: 'A simple test can show whether enough blood is reaching the limb.',
    steps: [
      'Ask for a check of the pulses and blood pressure in the limb.',
      'Call the emergency number if it suddenly turns cold, pale or numb.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  doctor('imaging-worth-asking', {
    when: any(
      all(
        'after-injury',
        weeks(7),
        any(scoreFrom(5), 'deformed', all(at(LIMB), any('swollen', 'locks-or-gives-way')))
      ),
      all(at(LIMB), 'cannot-use'),
      all(at(JOINT), LASTING, scoreFrom(7))
    ),
    title: 'Ask whether a scan or X-ray would help',
    why: 'A scan or X-ray might change your treatment. A clinician decides after examining you.',
    steps: [
      'Ask: “Would an X-ray or a scan change what we do?”',
      'Tell them what you can no longer do.',
    ],
    guideline: 'NICE NG226 and QS155',
  }),
  doctor('lump-or-swelling', {
    when: any('lump', all('swollen', at(LIMB), weeks(2))),
    title: 'Show your doctor the swelling',
    why: 'Any swelling that stays is worth having looked at.',
    steps: [
      'Take a photo of the swelling, so that you can show any change.',
      'Get help the same day if the area turns hot or red.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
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
    why: 'Pain here does not always come from a muscle or a joint.',
    steps: [
      'Note whether meals, breathing or effort change it.',
      'Call the emergency number if it turns severe, or you get breathless, sweaty or faint.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  doctor('recurring-headache', {
    when: all(
      at(HEAD),
      any(weeks(4), 'stiff-neck-or-light', 'sweaty-or-sick', 'tender-scalp')
    ),
    title: 'Talk to your doctor about your headaches',
    why: 'Headaches come in several kinds, and each has its own treatment.',
    steps: [
      'Keep a headache diary for two weeks, and take it with you.',
      'Have your eyes and blood pressure tested.',
    ],
    guideline: 'NHS advice on headaches',
  }),
  doctor('widespread-pain', {
    when: all('other-areas', LASTING),
    title: 'Ask your doctor about pain in many places',
    why: 'Pain in many places is best helped by one plan that covers movement, sleep and mood.',
    steps: [
      'List every place that hurts, and how you sleep and feel.',
      'Ask about a pain management programme.',
    ],
    guideline: 'American College of Rheumatology criteria for widespread pain (2016)',
    icdCode: 'R52.2',
  }),
  doctor('mention-cancer-history', {
    when: all('cancer', SOME_PAIN),
    title: 'Mention this pain to your doctor',
    why: 'After cancer, your doctor will want to know about any pain that stays.',
    steps: [
      'Tell your doctor or cancer nurse where it hurts, and since when.',
      'Ring within days if it gets worse or wakes you at night.',
    ],
    guideline: 'NICE NG234',
  }),
  doctor('bone-health', {
    when: any('steroids', all('falls', aged(65), not('osteoporosis'))),
    title: 'Ask for a bone health check',
    why: 'A simple check shows how strong your bones are, and thin bones can be treated.',
    steps: [
      'Ask about your risk of a broken bone, and whether you need a bone density scan.',
      'Ask whether you need vitamin D.',
    ],
    guideline: 'Strong, Steady and Straight (UK consensus, 2022)',
  }),
  doctor('heart-check-before-exercise', {
    when: all('heart-disease', answerIs('activity', 'low')),
    title: 'Ask your doctor how hard you may exercise',
    why: 'We start you at the gentlest level. Your doctor can say how far to build up.',
    steps: [
      'Ask which level of effort is safe for your heart.',
      'Stop and call the emergency number if you get chest pressure or feel faint.',
    ],
    guideline: 'ACSM screening before exercise',
  }),
  doctor('plan-after-surgery', {
    when: 'recent-surgery',
    title: 'Check these exercises with your hospital team',
    why: 'While you heal, your hospital team’s plan comes before ours.',
    steps: [
      'Show your programme to the team that treated you, and ask what to avoid.',
      'Get help the same day for a swollen calf, a fever or a leaking wound.',
    ],
    guideline: GENERAL_PRACTICE,
    link: LINKS.rehabilitation,
  }),
  doctor('painkiller-headache', {
    when: all(
      at(HEAD),
      LASTING,
      any(
        answerFrom('painkiller-days', 15),
        all(answerFrom('painkiller-days', 10), 'strong-painkillers')
      )
    ),
    title: 'Ask whether painkillers keep your headache going',
    why: 'Taken this often, painkillers can themselves cause headaches.',
    steps: [
      'List each painkiller and the days that you take it.',
      'Do not stop strong painkillers suddenly. Ask for a plan.',
    ],
    guideline: 'NICE guideline on headaches',
  }),
  pharmacist('medicine-review', {
    when: any(
      answerFrom('painkiller-days', 15),
      all(
        answerFrom('painkiller-days', 10),
        any('strong-painkillers', 'blood-thinners', 'heart-disease', 'pregnant', aged(65))
      )
    ),
    title: 'Ask a pharmacist to review your medicines',
    why: 'Regular painkillers can upset your stomach, kidneys or balance, and can clash with other medicines.',
    steps: [
      'Take along everything that you use, including what you buy yourself.',
      'Do not stop a prescribed medicine without advice.',
    ],
    guideline: 'NICE NG59 and NG226',
  }),
  dentist('dentist', {
    when: all(at('jaw'), any(weeks(2), worseWith('chewing'))),
    title: 'Book a dentist',
    why: 'A dentist can check your teeth, your bite and the jaw joint.',
    steps: [
      'Say if you clench or grind your teeth, or your jaw clicks.',
      'Until then, choose soft food and avoid gum and wide yawns.',
    ],
    guideline: 'NHS advice on jaw pain',
  }),
];
