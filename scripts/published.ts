// Prints how today's rules and patterns do on the published cases, and each miss.
import { scorePatterns, scoreTriage } from './publishedCases';

const scores = { ...scoreTriage(), ...scorePatterns() };
for (const [what, { right, of, misses }] of Object.entries(scores)) {
  console.log([`${right} of ${of} ${what}`, ...misses].join('\n  '));
}
