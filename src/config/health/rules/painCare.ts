import { LINKS } from '../links';
import {
  BACK,
  ELBOW,
  FOOT,
  HAND,
  HEAD,
  HIP,
  JOINT,
  KNEE,
  LEG,
  LIMB,
  LOW_BACK,
  SHOULDER,
  SPINE,
} from '../zones';
import {
  all,
  anotherPain,
  any,
  at,
  feels,
  not,
  scoreFrom,
  weeks,
  worseWith,
} from './conditions';
import { GENERAL_PRACTICE, selfCare } from './levels';
import {
  ANY_RED_FLAG,
  FRESH,
  INJURED,
  LASTING,
  NERVE_LIKE,
  RECENT,
  UNDER_3_MONTHS,
  aged,
} from './terms';
import { EASING, FLARE, RISING } from './trends';

const PAIN_MONITORING = 'Pain-monitoring model (Silbernagel and others, 2007)';
const NOTHING_UNUSUAL = not(
  any(
    ANY_RED_FLAG,
    'cancer',
    'after-injury',
    'getting-worse',
    'lump',
    'morning-stiffness',
    scoreFrom(7),
    RISING
  )
);

// All of these calm or encourage movement, so none shows beside something urgent.
export const PAIN_CARE_RULES = [
  selfCare('flare-up', {
    when: any(FLARE, all(scoreFrom(7), weeks(3))),
    title: 'Settle a flare-up',
    why: 'Bad days are a normal part of recovery, and they seldom mean new damage.',
    steps: [
      'Do half your usual amount for two or three days, but do not stop moving.',
      'Use a warm or cold pack, wrapped in a cloth, for 15 minutes.',
      'Build up again once the pain settles by the next morning.',
    ],
    guideline: PAIN_MONITORING,
  }),
  selfCare('sprain-care', {
    when: all(at(LIMB), 'after-injury', FRESH),
    title: 'Look after a fresh strain or sprain',
    why: 'Most mild strains and sprains feel much better within two weeks.',
    steps: [
      'For two or three days, rest it, raise it and use a wrapped cold pack for 15 minutes at a time.',
      'Then move it gently, as far as the pain allows.',
      'Get help the same day if you cannot put weight on it, or it swells a lot.',
    ],
    guideline: 'NHS advice on sprains and strains',
  }),
  selfCare('keep-moving-back', {
    when: all(at(BACK), UNDER_3_MONTHS),
    title: 'Keep your back gently moving',
    why: 'Most back pain eases within weeks, and sooner with movement than with bed rest.',
    steps: [
      'Carry on with your usual day as far as you can, with short walks.',
      'Use a warm pack to ease stiffness.',
      'It is rare, but call the emergency number if you go numb between your legs, both legs weaken, or you cannot pee.',
    ],
    guideline: 'NICE NG59',
  }),
  selfCare('nerve-pain-in-leg', {
    when: all(
      NERVE_LIKE,
      any(at(LOW_BACK, 'buttock', 'thigh-back'), all(at(LEG), anotherPain(at(LOW_BACK))))
    ),
    title: 'Calm pain that travels down the leg',
    why: 'An irritated nerve usually settles over weeks to months.',
    steps: [
      'Change position often, and take short walks.',
      'Ease off any movement that sends the pain further down.',
      'It is rare, but call the emergency number if it goes down both legs, you go numb between them, or you cannot pee.',
    ],
    guideline: 'NICE NG59',
    link: LINKS.sciatica,
  }),
  selfCare('neck-care', {
    when: all(at('neck', 'shoulder-top'), not(INJURED)),
    title: 'Keep your neck gently moving',
    why: 'A sore neck usually loosens with warmth and easy movement.',
    steps: [
      'Turn and tilt your head slowly a few times each hour.',
      'Sleep on one low, firm pillow, and do not wear a neck brace.',
      'Get help the same day if an arm gets weak or you become unsteady.',
    ],
    guideline: 'NHS advice on neck pain',
    link: LINKS.neck,
  }),
  selfCare('headache-care', {
    when: at(HEAD),
    title: 'Ease everyday headaches',
    why: 'Regular water, meals, sleep and breaks prevent many headaches.',
    steps: [
      'Drink water, eat at regular times and take breaks from screens.',
      'Keep painkillers to two days a week if you can.',
      'Call the emergency number for a sudden, severe headache.',
    ],
    guideline: 'NHS advice on headaches',
  }),
  selfCare('jaw-care', {
    when: at('jaw'),
    title: 'Give your jaw a rest',
    why: 'A sore jaw often settles when it does less work.',
    steps: [
      'Keep your teeth slightly apart when you are not eating.',
      'Choose soft food, and avoid gum and nail biting.',
    ],
    guideline: 'NHS advice on jaw pain',
  }),
  selfCare('shoulder-care', {
    when: at(SHOULDER, 'upper-arm'),
    title: 'Keep using your shoulder, gently',
    why: 'A shoulder that is kept still gets stiffer.',
    steps: [
      'Use the arm for light tasks below shoulder height, and build up from there.',
      'At night, lie on the other side and rest the sore arm on a pillow.',
    ],
    guideline: 'NHS advice on shoulder pain',
  }),
  selfCare('tingling-hand-care', {
    when: all(at(HAND), feels('tingling')),
    title: 'Take the pressure off your wrist',
    why: 'The nerves to the fingers have most room when the wrist is straight.',
    steps: [
      'Try a wrist splint at night for four to six weeks.',
      'Take breaks from gripping, and from tools that vibrate.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  selfCare('grip-care', {
    when: all(at(ELBOW, 'forearm', HAND), not(feels('tingling'))),
    title: 'Ease the load on your arm and hand',
    why: 'Sore tendons and joints settle when the load is cut back, then built up slowly.',
    steps: [
      'Use both hands and thicker handles, and lift with your palm up.',
      'Break long tasks into short spells.',
    ],
    guideline: 'NHS advice on elbow, arm and hand pain',
  }),
  selfCare('leg-care', {
    when: at(HIP, KNEE, 'buttock', 'thigh-front', 'thigh-back', 'shin', 'calf'),
    title: 'Pace your walking and stairs',
    why: 'Legs get stronger with little and often, and sorer with sudden big efforts.',
    steps: [
      'Take several short walks in place of one long one, and add a little each week.',
      'On stairs, lead with the better leg going up and the sore leg going down.',
      'Get help the same day if a calf or joint turns hot and swollen.',
    ],
    guideline: 'NICE NG226',
  }),
  selfCare('foot-care', {
    when: at(FOOT),
    title: 'Support your feet',
    why: 'Good shoes and a steady build-up give a sore foot time to settle.',
    steps: [
      'Wear cushioned shoes with a low heel, indoors too.',
      'Move your ankles up and down before you get out of bed.',
    ],
    guideline: 'NHS advice on foot pain',
  }),
  selfCare('chest-wall-care', {
    when: at('chest', 'ribs'),
    title: 'Keep your ribs moving',
    why: 'Sore ribs and chest muscles do best when you keep breathing fully.',
    steps: [
      'Take five slow, deep breaths each hour, and hug a pillow when you cough.',
      'Call the emergency number if your chest feels tight or heavy, or you get breathless.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  selfCare('no-scan-needed-for-spine', {
    when: all(
      at(SPINE),
      NOTHING_UNUSUAL,
      not(all(NERVE_LIKE, weeks(6))),
      not(all(RECENT, any('osteoporosis', 'steroids')))
    ),
    title: 'You can start moving without a scan',
    why: 'With no warning signs, a scan rarely changes the treatment. Wear shows on most scans, even in people with no pain.',
    steps: [
      'Judge your progress by what you can do, not by a picture.',
      'Ask again if the pain changes, or a new sign appears.',
    ],
    guideline: 'NICE NG59',
  }),
  selfCare('no-x-ray-needed-for-joint', {
    when: all(
      at(JOINT),
      aged(45),
      LASTING,
      worseWith('walking', 'stairs', 'kneeling', 'getting-up', 'gripping', 'standing'),
      NOTHING_UNUSUAL,
      not(any('swollen', 'locks-or-gives-way', 'cannot-use', NERVE_LIKE))
    ),
    title: 'You can start moving without an X-ray',
    why: 'For joint pain like this, an X-ray rarely changes the treatment, and exercise is the first choice.',
    steps: [
      'Expect some aching at first. It eases as the muscles get stronger.',
      'Ask again if the joint swells, locks or quickly gets worse.',
    ],
    guideline: 'NICE NG226',
  }),
  selfCare('keep-it-up', {
    when: EASING,
    title: 'Keep going: it is working',
    why: 'A drop of two points is a real improvement, and staying active makes a return less likely.',
    steps: [
      'Keep to your sessions, also on good days.',
      'Bring back one activity that you have missed.',
    ],
    guideline: 'Salaffi and others (2004); Steffens and others (2016)',
    link: LINKS.activity,
  }),
].map((rule) => ({ ...rule, reassuring: true }));
