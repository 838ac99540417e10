import type { Details, Phrase } from '@/types/search';

const states = (pattern: RegExp, says: Details, as?: string): Phrase => ({
  pattern,
  says,
  as,
});

const ONWARDS =
  '(?: all the way| right)?(?: (?:down|up|out|a?round|along|through|across|in ?to|to|towards?))+';

/** "Into" leads from a pain to where it travels, however that was said. */
const travels = (verbs: string, as: string, says?: Details): Phrase => ({
  pattern: new RegExp(`(${verbs})${ONWARDS}`),
  as: `${as} into`,
  says,
});

/** Phrases that state something of the pain outright. */
// prettier-ignore
export const STATEMENTS: Phrase[] = [
  travels('runs?|running|goes|going|moves|moving|extends|extending|refers|referred', ''),
  travels('radiat\\w+|spread\\w*|travel\\w*', 'radiating'),
  travels('shoots?|shooting', '', { qualities: ['shooting'] }),

  states(/throb\w*|pounding/, { qualities: ['throbbing'] }),
  states(/cramp(s|ing|y)?|spasms?/, { qualities: ['cramping'] }),
  states(/shoots|shooting|electric( shocks?)?/, { qualities: ['shooting'] }),
  states(/tender(ness)?|(sore|painful|sensitive) (to( the)?|when( i)?) (touch|press)(ed)?/, { qualities: ['tender'] }),
  states(/(no|any|lost|losing|loss of) (all |the )*(feeling|sensation)(?! of)|(cant|dont|barely|hardly) feel(?= (my|anything)\b)|numb(ness)?/, { qualities: ['numb'] }, 'numb'),

  states(/all (over|a?round)(?= (my|the|both)\b|$| [,.])|(whole|entire)(?! (body|time|day|night|life))/, { allOver: true }, 'the'),
  states(/deep(?! (breath|squat|vein|sleep|tissue))( down| inside)?/, { depth: 'deep' }, 'deep'),
  states(/superficial|(on|near|at) the surface|(on|in|just under) the skin/, { depth: 'surface' }, 'superficial'),

  states(/constant(ly)?|continuous(ly)?|non ?stop|all the time(?<=(?:hurts?|aches?|pain|sore|there|,) all the time)|never (stops|goes away|lets up)/, { course: 'constant' }, 'always'),
  states(/(comes?|coming) and (goes|go|going)|on and off|off and on|intermittent(ly)?|now and (then|again)/, { course: 'comes-and-goes' }, 'sometimes'),

  states(/sudden(ly)?(?! mov)|out of (nowhere|the blue)/, { began: 'suddenly' }),
  states(/gradual(ly)?(?! (get|got|worse|better|improv))|crept (up|on)|(came on|began|started) slowly/, { began: 'gradually' }),
  states(/woke( up)?( \w+){0,2} (with|in)/, { began: 'on-waking' }),
];
