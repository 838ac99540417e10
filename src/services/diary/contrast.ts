export interface Observation {
  /** Days from any fixed date. Observations come in this order. */
  day: number;
  score: number;
  /** Whether the thing in question held: a bad night, the morning. */
  marked: boolean;
}

/** How fast a pain's level may drift in a day, as a share of the variance of its wobble. */
const DRIFTS = [0.07, 0.25, 0.8, 3];

const { log, sqrt } = Math;

const dot = (a: number[], b: number[]) =>
  a.reduce((sum, value, at) => sum + value * (b[at] ?? 0), 0);

/** How far each value lies from what those before it led one to expect: a Kalman filter. */
function surprises(all: readonly Observation[], drift: number) {
  const found = { marks: [] as number[], scores: [] as number[], logSpread: 0 };
  const expected = { mark: 0, score: 0 };
  let doubt = 1e6;
  all.forEach(({ day, score, marked }, at) => {
    doubt += drift * (day - (all[at - 1]?.day ?? day));
    const spread = doubt + 1;
    const off = { mark: (marked ? 1 : 0) - expected.mark, score: score - expected.score };
    found.marks.push(off.mark / sqrt(spread));
    found.scores.push(off.score / sqrt(spread));
    found.logSpread += log(spread);
    doubt /= spread;
    expected.mark += doubt * off.mark;
    expected.score += doubt * off.score;
  });
  return found;
}

/** The chance of so strong a correlation in one direction, by Wallace's fit to Student's t. */
function chanceOf(correlationSquared: number, freedom: number) {
  const z = sqrt(-(freedom - 0.5) * log(Math.max(1e-9, 1 - correlationSquared)));
  return z > 1 ? Math.exp((-z * z) / 2) / (z * sqrt(2 * Math.PI)) : 1;
}

/**
 * How much higher the marked scores are than the others, and the chance of a fluke. The pain's
 * level may drift meanwhile, at the speed that fits the diary best (restricted likelihood).
 */
export function contrast(all: readonly Observation[]) {
  const freedom = all.length - 2;
  const { points, chance } = DRIFTS.map((drift) => {
    const { marks, scores, logSpread } = surprises(all, drift);
    const [marking, shared, total] = [
      dot(marks, marks),
      dot(marks, scores),
      dot(scores, scores),
    ];
    const explained = shared ** 2 / marking;
    return {
      points: shared / marking,
      chance: chanceOf(explained / total, freedom),
      misfit: freedom * log(total - explained) + logSpread + log(marking),
    };
  }).reduce((best, fit) => (fit.misfit < best.misfit ? fit : best));
  return { points, chance };
}
