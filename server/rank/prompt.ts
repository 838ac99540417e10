import type { Exercise } from '@/types/exercise';
import { MAX_EXERCISES, MIN_EXERCISES, USUAL_EXERCISES } from '@/types/programme';
import type { RankRequest } from '@/types/rank';

const INSTRUCTIONS = `You plan one home exercise session for a person with muscle or joint pain.
Every candidate is already safe for them, and the candidates are listed best match first.
Choose ${MIN_EXERCISES} to ${MAX_EXERCISES} candidates, usually ${USUAL_EXERCISES}.
- Serve every painful region, and give most to the one that hurts most (intensity is 0 to 10).
- Prefer a candidate that works two of the painful regions.
- Choose each movement at most once, and mix the kinds.
- For sharp, stabbing or strong pain, prefer breathing, mobility and isometric work.
- Put the gentlest first, and keep all floor work together.
Answer only with JSON: {"exerciseIds": [the ids, in the order to do them]}.`;

/**
 * An OpenAI-style chat request whose answer can only be ids from the shortlist.
 * It sets no temperature, which reasoning models refuse.
 */
export const chatRequest = ({ pains, level }: RankRequest, shortlist: Exercise[]) => ({
  stream: false,
  messages: [
    { role: 'system', content: INSTRUCTIONS },
    {
      role: 'user',
      content: JSON.stringify({
        pains,
        level,
        candidates: shortlist.map((exercise) => ({
          id: exercise.id,
          movement: exercise.movementId,
          kind: exercise.kind,
          position: exercise.position,
          level: exercise.level,
          // Small models have little room, and the other regions decide nothing.
          regions: exercise.regionCodes.filter((region) =>
            pains.some((pain) => pain.regionCode === region)
          ),
        })),
      }),
    },
  ],
  response_format: {
    type: 'json_schema',
    json_schema: {
      name: 'session',
      strict: true,
      schema: {
        type: 'object',
        properties: {
          exerciseIds: {
            type: 'array',
            items: { type: 'integer', enum: shortlist.map(({ id }) => id) },
            minItems: Math.min(MIN_EXERCISES, shortlist.length),
            maxItems: MAX_EXERCISES,
          },
        },
        required: ['exerciseIds'],
        additionalProperties: false,
      },
    },
  },
});
