import { COLOURS } from '@/constants/colours';
import { drawChain } from '@/services/prevention/diagram';
import type { PreventionPlan, RankedChain } from '@/types/prevention';
import type { Fact } from '@/types/report';

import {
  box,
  columns,
  documentOf,
  factTable,
  figure,
  heading,
  lead,
  line,
  quiet,
  section,
  small,
  strong,
  together,
} from './parts';

const DIAGRAM_PERCENT = 44;

export interface ChainReportInput {
  plan: PreventionPlan;
  /** The cause questions that were answered, in words. */
  answers: readonly Fact[];
}

function chainSection({ chain, reasons }: RankedChain, rank: number) {
  return section(
    `${rank}. ${chain.name} (${chain.clinicalName})`,
    columns(
      [DIAGRAM_PERCENT, 100 - DIAGRAM_PERCENT],
      [
        figure((width) => drawChain(chain, COLOURS.light, width), DIAGRAM_PERCENT),
        [
          line(chain.job),
          line(strong('Why this chain'), 6),
          reasons.map((reason) => line(reason)),
          line(strong('Muscles'), 6),
          chain.muscles.map(({ name, clinical }, index) =>
            line([`${index + 1}. ${clinical}`, quiet(` (${name})`)])
          ),
          small(chain.evidence.note, 6),
        ],
      ],
      6
    )
  );
}

export const chainReport = ({ plan, answers }: ChainReportInput, now: Date) =>
  documentOf(
    'Muscle chains',
    now,
    box(
      line(
        lead(`To train first: ${plan.chains[0]?.chain.name ?? 'no chain stands out'}`)
      ),
      line(
        'For a therapist or trainer, to choose exercises together. It rests on self-reported pains and answers, and is not a diagnosis. “You” is the person who made it.',
        1
      )
    ),
    plan.chains.map((ranked, index) => chainSection(ranked, index + 1)),
    plan.causes.map(({ title, reason, advice }, index) =>
      together(
        index === 0 && heading('Possible causes'),
        line(strong(title), 5),
        line(reason),
        line(quiet(advice))
      )
    ),
    answers.length > 0 && section('Answers and self-checks', factTable(answers))
  );
