import { z } from 'zod';

import { regionCodeSchema } from './region';

/** Each is a movement's id, a variation's `videoId`, a position, a kind or a tag. */
const names = z.array(z.string()).optional();

/** Which exercises suit one kind of pain. */
const guideSchema = z.object({
  /** First-line: in every programme for it, where they are safe. */
  first: names,
  /** What fills the rest, the best first. */
  next: names,
  /** Not before level 3. */
  later: names,
  /** First-line once the pain is old and mild. Its `later` then need not wait. */
  settled: names,
  /** Never. */
  avoid: names,
  /** Only when nothing else is as good. */
  spare: names,
});

const placedGuideSchema = guideSchema.extend({ regions: z.array(regionCodeSchema) });

// Ids are plain strings, so that an older app passes over a new pattern or trigger.
export const guidesSchema = z.object({
  patterns: z.record(z.string(), guideSchema),
  /** Their `next` also serves when no pattern fits. */
  regions: z.array(
    placedGuideSchema.extend({
      /** For a part that is healing or very sore. */
      healing: names,
      /** Not while it heals. */
      strains: names,
    })
  ),
  triggers: z.array(placedGuideSchema.extend({ triggers: z.array(z.string()) })),
});

export type Guide = z.infer<typeof guideSchema>;
export type Guides = z.infer<typeof guidesSchema>;
