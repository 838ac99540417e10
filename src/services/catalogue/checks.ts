import { chainProblems } from '@/services/prevention/checks';
import { goesBy } from '@/services/programme/needs';
import { catalogueSchema, type Catalogue } from '@/types/catalogue';
import { exerciseKindSchema, type Exercise } from '@/types/exercise';
import { USUAL_EXERCISES } from '@/types/programme';
import { REGION_CODES } from '@/types/region';
import { unique, uniqueBy } from '@/utils/collections';

import { formsOf, movementsFor } from './lookup';
import { EXERCISES_PER_MOVEMENT } from './numbering';
import { repeatsIn, structureProblems } from './update';

const EXERCISES = 1530;
const FEWEST_MOVEMENTS = 150;
const EQUIPMENT = /\b(bands?|dumbbells?|kettlebells?|towels?|rollers?|straps?|broom)\b/i;
const DOSE_IN_WORDS = /\b\d+ (times|seconds|repetitions|breaths)\b/i;

/** The messages of the rules that are not met. */
const unmet = (rules: [met: boolean, message: string][]) =>
  rules.filter(([met]) => !met).map(([, message]) => message);

function exerciseProblems({ videoId, steps, regionCodes, helpsRegions }: Exercise) {
  const text = steps.join(' ');
  return unmet([
    [!EQUIPMENT.test(text), `"${videoId}" needs equipment.`],
    [!DOSE_IN_WORDS.test(text), `"${videoId}" has a dose in its steps.`],
    [regionCodes.length > helpsRegions.length, `"${videoId}" works no region.`],
  ]);
}

function movementProblems(catalogue: Catalogue, movementId: string) {
  const forms = formsOf(catalogue, movementId);
  return unmet([
    [
      forms.length === EXERCISES_PER_MOVEMENT,
      `"${movementId}" has ${forms.length} exercises, not ${EXERCISES_PER_MOVEMENT}.`,
    ],
    [
      unique(forms.map(({ level }) => level)).length === 5,
      `"${movementId}" lacks one of the five levels.`,
    ],
  ]);
}

function guideProblems({ guides, exercises }: Catalogue) {
  const names = [...Object.values(guides.patterns), ...guides.regions, ...guides.triggers]
    .flatMap((g) => [g.first, g.next, g.later, g.settled, g.avoid, g.spare])
    .concat(guides.regions.flatMap(({ healing, strains }) => [healing, strains]))
    .flatMap((list) => list ?? []);
  return unique(names)
    .filter((name) => !exercises.some((exercise) => goesBy(exercise, name)))
    .map((name) => `A guide names "${name}", which no exercise goes by.`);
}

const sameness = ({ steps, sets, reps, holdSec }: Exercise) =>
  `${steps.join(' ')} (${sets} x ${reps} x ${holdSec ?? 0} s)`;

/** Everything that must hold before a catalogue is published, in plain sentences. */
export function contentProblems(catalogue: Catalogue) {
  const { exercises } = catalogue;
  const movements = unique(exercises.map(({ movementId }) => movementId));
  const variations = uniqueBy(exercises, ({ videoId }) => videoId);
  const issues = catalogueSchema.safeParse(catalogue).error?.issues ?? [];

  return [
    ...issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
    ...structureProblems(catalogue),
    ...chainProblems(catalogue),
    ...guideProblems(catalogue),
    ...unmet([
      [
        exercises.length === EXERCISES,
        `There are ${exercises.length} exercises, not ${EXERCISES}.`,
      ],
      [movements.length >= FEWEST_MOVEMENTS, `Only ${movements.length} movements.`],
    ]),
    ...unmet(
      exerciseKindSchema.options.map((kind) => [
        exercises.some((exercise) => exercise.kind === kind),
        `There is no ${kind} exercise.`,
      ])
    ),
    ...unmet(
      REGION_CODES.map((region) => [
        movementsFor(catalogue, region).length >= USUAL_EXERCISES,
        `Too few movements match "${region}" to fill a programme.`,
      ])
    ),
    ...movements.flatMap((movementId) => movementProblems(catalogue, movementId)),
    ...variations.flatMap(exerciseProblems),
    ...repeatsIn(variations.map(({ title }) => title)).map(
      (title) => `Two variations are called "${title}".`
    ),
    ...repeatsIn(exercises.map(sameness)).map(
      (steps) => `Two exercises have the same steps and dose: ${steps}`
    ),
  ];
}
