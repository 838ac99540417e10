import { ARM, BACK, HEAD, JOINT, LEG, LIMB, NECK, SPINE_OR_BUTTOCK } from '../../zones';
import { all, any, at, feels, scoreFrom, weeks } from '../conditions';
import { NERVE_IN_LEG } from '../home/back';
import { WORN_JOINT } from '../home/leg';
import { ONE_LEG } from '../home/person';
import { PAIN_MONITORING, doctor, only } from '../levels';
import { NETS } from '../safetyNets';
import { LASTING } from '../terms';
import { RISING } from '../trends';

/** The home card that carries these is hidden while a pain worsens. */
const WHILE_WAITING = [
  only(any(at(BACK), NERVE_IN_LEG), NETS.back),
  only(at('chest', 'ribs'), NETS.chest),
  only(at(HEAD), NETS.head),
  only(at(NECK), NETS.neck),
  only(at(JOINT), NETS.joint),
];

export const COURSE_RULES = [
  doctor('severe-or-worsening-pain', {
    when: any('getting-worse', scoreFrom(8)),
    title: 'Book a visit with your doctor',
    why: 'It needs examining.',
    steps: [
      'Until then, leave out whatever makes it worse.',
      'Ring sooner if it stops you sleeping or walking.',
      ...WHILE_WAITING,
    ],
    topic: 'pain relief',
    ask: 'What can I safely take for the pain?',
    guideline: 'NHS advice on joint and back pain',
  }),
  doctor('pain-rising-with-exercise', {
    when: RISING,
    title: 'Have your rising pain checked',
    why: 'Pain should not keep climbing.',
    steps: [
      'Until then, leave out whatever makes it worse.',
      'Take your report, with its pain chart.',
      ...WHILE_WAITING,
    ],
    topic: 'the rising pain',
    ask: 'Why is the pain rising?',
    guideline: PAIN_MONITORING,
  }),
  doctor('lasting-nerve-pain', {
    when: all(at(SPINE_OR_BUTTOCK, LEG, ARM), feels('radiating'), weeks(6), scoreFrom(6)),
    title: 'Ask about a specialist opinion',
    why: 'Strong nerve pain should have eased by now.',
    steps: ['Ask about a referral to a specialist.', NETS.nerve],
    topic: 'a specialist',
    ask: 'Would a scan change my treatment?',
    guideline: 'NICE NG59; NHS spinal service referral advice',
  }),
  doctor('imaging-worth-asking', {
    when: any(
      all(
        'after-injury',
        weeks(7),
        any(scoreFrom(5), 'deformed', all(at(LIMB), any('swollen', 'locks-or-gives-way')))
      ),
      all(at(LIMB), 'cannot-use')
    ),
    title: 'Ask whether a scan or X-ray would help',
    why: 'A clinician decides after examining you.',
    steps: [
      'Ask whether a scan or X-ray would change anything.',
      'Tell them what you can no longer do.',
    ],
    topic: 'a scan',
    ask: 'Would a scan change my treatment?',
    guideline: 'NICE NG226 and QS155',
  }),
  doctor('strong-joint-pain', {
    when: all(at(JOINT), LASTING, scoreFrom(7)),
    title: 'Ask your doctor what else can help',
    why: 'Pain this strong needs more help.',
    steps: [
      'Ask about pain relief for the joint.',
      only(all(WORN_JOINT, ONE_LEG), 'Try a stick in the opposite hand.'),
      'If three months of treatment have not helped, ask about a specialist.',
    ],
    topic: 'pain relief',
    ask: 'What are my choices if exercise is not enough?',
    guideline: 'NICE NG226',
  }),
  doctor('widespread-pain', {
    when: all('other-areas', LASTING),
    title: 'Ask your doctor about pain in many places',
    why: 'One plan for movement, sleep and mood helps most.',
    steps: [
      'List every place that hurts, and how you sleep.',
      'Ask about a pain management programme.',
    ],
    topic: 'widespread pain',
    ask: 'Could one cause explain all these pains?',
    guideline: 'American College of Rheumatology criteria for widespread pain (2016)',
    icdCode: 'R52.2',
  }),
];
