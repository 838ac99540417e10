import type { ChainId, ExerciseKind, ExerciseTag, Level, Position } from './exercise';
import type { RegionCode } from './region';

/** One way to do a movement. It becomes one exercise for each of its levels. */
export interface Variation {
  /** Its `videoId` is `<movement id>-<key>`. */
  key: string;
  title: string;
  position: Position;
  levels: Level[];
  eachSide: boolean;
  /** `floor` and `lying-front` follow from the position and are added for you. */
  tags?: ExerciseTag[];
  /** Added to the movement's own, for example wrists and knees on all fours. */
  contraRegions?: RegionCode[];
  /** Three to six, with no counts or seconds: the dose gives those. */
  steps: string[];
  /** In place of the movement's warning, where that does not fit these steps. */
  avoid?: string;
}

/** What the content team writes. The variations' levels add up to ten exercises. */
export interface Movement {
  /** Exercise ids run from `number * 10 - 9`. People store them, so it never changes. */
  number: number;
  id: string;
  kind: ExerciseKind;
  works: RegionCode[];
  helps: RegionCode[];
  /** Regions that it would load too much at a pain of 8 or more. */
  contraRegions: RegionCode[];
  chainIds: ChainId[];
  feel: string;
  avoid: string;
  /** Easiest first. */
  variations: Variation[];
}
