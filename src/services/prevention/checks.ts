import { CHAIN_ROUTES, MUSCLE_OUTLINES } from '@/config/prevention/chainFigure';
import { CAUSE_QUESTIONS } from '@/config/prevention/questions';
import type { Catalogue } from '@/types/catalogue';
import { chainIdSchema } from '@/types/exercise';
import { REGION_CODES } from '@/types/region';

/** What must hold for the chains and their rules before a catalogue is published. */
export function chainProblems({ chains, chainRules, exercises }: Catalogue) {
  const clues = CAUSE_QUESTIONS.flatMap(({ id, choices }) =>
    choices.map(({ value }) => `${id}:${value}`)
  );
  const placed = chainRules.flatMap((rule) =>
    rule.kind === 'place' ? rule.regions : []
  );
  return [
    ...chainIdSchema.options
      .filter((id) => chains.filter((chain) => chain.id === id).length !== 1)
      .map((id) => `The chain "${id}" must be described once.`),
    ...chains
      .filter(({ id }) => !exercises.some(({ chainIds }) => chainIds.includes(id)))
      .map(({ id }) => `No exercise trains the chain "${id}".`),
    ...chains
      .filter(({ diagramKey }) => !CHAIN_ROUTES[diagramKey])
      .map(({ id }) => `The chain "${id}" has no route on the figure.`),
    ...chains
      .flatMap(({ muscles }) => muscles)
      .filter(({ key }) => !MUSCLE_OUTLINES[key])
      .map(({ key }) => `The muscle "${key}" has no outline on the figure.`),
    ...REGION_CODES.filter(
      (region) => placed.filter((code) => code === region).length !== 1
    ).map((region) => `"${region}" must be in one place rule.`),
    ...chainRules
      .flatMap((rule) => (rule.kind === 'cause' ? rule.answers ?? [] : []))
      .filter((clue) => !clues.includes(clue))
      .map((clue) => `A cause rule names "${clue}", which is no answer.`),
  ];
}
