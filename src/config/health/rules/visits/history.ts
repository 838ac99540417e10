import { LINKS } from '../../links';
import { HEAD } from '../../zones';
import { all, answerFrom, answerIs, any, at, not } from '../conditions';
import { GENERAL_PRACTICE, doctor, pharmacist } from '../levels';
import { LASTING, SOME_PAIN, aged } from '../terms';

export const HISTORY_RULES = [
  doctor('mention-cancer-history', {
    when: all('cancer', SOME_PAIN),
    title: 'Mention this pain to your doctor',
    why: 'They will want to know.',
    steps: [
      'Tell your doctor or cancer nurse where it hurts.',
      'Ring within days if it worsens fast or wakes you.',
    ],
    topic: 'your cancer history',
    ask: 'Could this be linked to my cancer or its treatment?',
    guideline: 'NICE NG234',
  }),
  doctor('bone-health', {
    when: any('steroids', all('falls', aged(65), not('osteoporosis'))),
    title: 'Ask for a bone health check',
    why: 'Bones can thin unnoticed, and there is treatment.',
    steps: [
      'Ask whether you need a bone density test.',
      'Ask whether you need vitamin D.',
    ],
    topic: 'your bones',
    ask: 'How likely am I to break a bone?',
    guideline: 'Strong, Steady and Straight (UK consensus, 2022)',
  }),
  doctor('heart-check-before-exercise', {
    when: all('heart-disease', answerIs('activity', 'low')),
    title: 'Ask your doctor how hard you may exercise',
    why: 'We start you at the gentlest level.',
    steps: [
      'Ask how much effort is safe for your heart.',
      'Chest pressure, or faint? Stop and call the emergency number.',
    ],
    topic: 'your heart',
    ask: 'How hard may I exercise?',
    guideline: 'ACSM screening before exercise',
  }),
  doctor('plan-after-surgery', {
    when: 'recent-surgery',
    title: 'Check these exercises with your hospital team',
    why: 'Their plan comes before ours.',
    steps: [
      'Show your programme to the team that treated you.',
      'Swollen calf, fever or leaking wound? Get help the same day.',
    ],
    topic: 'safe exercise',
    ask: 'Which movements should I avoid, and for how long?',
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
    why: 'Taken this often, they can cause headaches.',
    steps: [
      'List each painkiller, and the days that you take it.',
      'Do not stop strong ones suddenly.',
    ],
    topic: 'your painkillers',
    ask: 'How can I safely cut down my painkillers?',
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
    why: 'Regular use can harm your stomach or kidneys.',
    steps: [
      'Take along everything that you use.',
      'Do not stop a prescribed medicine without advice.',
    ],
    ask: 'Do any of my medicines clash?',
    guideline: 'NICE NG59 and NG226',
  }),
];
