import type { Pain } from './pain';

/** What words can state of a pain, besides where it is. */
export type Details = Partial<Omit<Pain, 'regionCode' | 'side' | 'note'>>;

/** One reading of a person's words: a region, with only what they stated of it. */
export type PlaceMatch = Pick<Pain, 'regionCode'> & Partial<Pick<Pain, 'side'>> & Details;

/** What a circumstance, such as sitting, does to the pain. */
export type Effect = 'worse' | 'better' | 'none';

/** Words that are read together. */
export interface Phrase {
  /** Matches whole words of the plain text. */
  pattern: RegExp;
  /** The words that later stages read in its place, with `$1` for a group. */
  as?: string;
  says?: Details | ((groups: (string | undefined)[]) => Details);
  /** For a circumstance: what it states when it has that effect. */
  worse?: Details;
  better?: Details;
  /** The effect of the circumstances just before it ("rest helps"), and of those after it. */
  before?: Effect;
  after?: Effect;
}
