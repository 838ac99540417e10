import { noticedFor } from '@/services/diary/noticedWords';
import { drawPainChart } from '@/services/progress/painChart';
import { summarise } from '@/services/progress/summary';
import type { Span, TrendLine } from '@/types/trend';
import { dateWords } from '@/utils/dates';
import { countOf } from '@/utils/text';

import type { ReportInput } from './input';
import { INK, TYPE } from './look';
import { columns, figure, line, section, small, strong, together } from './parts';

const ON_PAPER = {
  width: 340,
  height: 76,
  fontSize: TYPE.small,
  markSize: 1.5,
  ink: { line: INK.brand, label: INK.quiet, grid: INK.line },
  dayOf: dateWords,
};

function chartOf(trendLine: TrendLine, span: Span) {
  const { title, headline, detail } = summarise(trendLine);
  return together(
    columns(
      [32, 68],
      [
        [line(strong(title)), line(headline), small(detail)],
        figure(() => drawPainChart(trendLine.points, span, ON_PAPER), 68),
      ]
    )
  );
}

export function trendSection({
  trend: { lines, span, omitted },
  pains,
  diary,
}: ReportInput) {
  const noticed = noticedFor(pains, diary.scored, diary.tagged);
  const [first, ...others] = lines.map((one) => chartOf(one, span));
  if (!first) {
    return section('Pain over time', line('No pain scores yet.', 4));
  }
  return [
    section(
      'Pain over time',
      small(
        '0 is no pain and 10 is the worst. A point is the mean of a day, or of several.',
        4
      ),
      first
    ),
    others,
    omitted > 0 &&
      small(`Not charted: ${countOf(omitted, 'pain')} that ended earlier.`, 2),
    noticed.length > 0 &&
      together(
        noticed.map(({ place, words }) => line([strong(`${place}. `), words], 4)),
        small('From the diary of the last 90 days. These show no cause.', 2)
      ),
  ];
}
