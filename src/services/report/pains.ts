import { DEPTH_WORDS } from '@/config/painWords';
import { SIGNS } from '@/config/health/signs';
import { COLOURS } from '@/constants/colours';
import { drawPainMap } from '@/services/figure/drawings';
import { descriptorOf } from '@/services/pain/descriptors';
import { durationPhrase } from '@/services/pain/duration';
import { toldLabel, type Told } from '@/services/pain/history';
import { linkPattern } from '@/services/pain/links';
import { placeLabel } from '@/services/pain/places';
import { painDetails, painSummary } from '@/services/pain/words';
import type { DetectedLink } from '@/types/link';
import type { PainNow } from '@/types/person';

import type { ReportInput } from './input';
import { INK } from './look';
import {
  columns,
  dayWords,
  figure,
  heading,
  lead,
  line,
  minuteOf,
  quiet,
  section,
  small,
  strong,
  table,
  together,
  typed,
} from './parts';
import { patternLine } from './pattern';

const MAP_PERCENT = 42;
const ENTRIES_LISTED = 7;
const NOTES_LISTED = 12;
/** A longer note may run over a page break. */
const SHORT_NOTE = { characters: 2000, lines: 20 };

const EVIDENCE: Record<DetectedLink['evidence'], string> = {
  good: 'good evidence',
  moderate: 'moderate evidence',
  mixed: 'mixed evidence',
  weak: 'weak evidence',
  anatomical: 'based on anatomy',
};

function painBlock({ note, signs, ...pain }: PainNow, index: number) {
  const { id, clinicalLabel, icdCode } = descriptorOf(pain);
  const details = painDetails(pain);
  const depth = DEPTH_WORDS[pain.depth].short;
  return [
    line(lead(clinicalLabel), index === 0 ? 0 : 7),
    small([
      `${placeLabel(pain)} · ICD-10 ${icdCode} · descriptor ${id}`,
      note && ' · note overleaf',
    ]),
    line(
      [
        strong(`${pain.intensity}/10`),
        ` on ${dayWords(pain.scoredAt)}; ${depth}, ${durationPhrase(pain)}`,
      ],
      1
    ),
    details.length > 0 &&
      line(details.map(({ label, value }) => [quiet(`${label}: `), `${value}. `])),
    line([
      quiet('Signs: '),
      signs.length > 0
        ? strong(signs.map((sign) => SIGNS[sign].clinical).join('; '), INK.alarm)
        : 'None reported',
    ]),
  ];
}

export function painSection(input: ReportInput) {
  const { now, pains, links } = input;
  if (pains.length === 0) {
    return section('Pain', line('No pain is marked on the body map.', 4));
  }
  const key = [
    'Numbers are intensity, from 0 to 10. Left and right are the person’s own.',
    pains.some(({ travelsTo }) => travelsTo?.length) && ' Paler areas: where it travels.',
    links.length > 0 && ' Dark dots: a possible link.',
  ];
  return [
    heading(`Pain, as it stands on ${dayWords(now)}`),
    columns(
      [MAP_PERCENT, 100 - MAP_PERCENT],
      [
        [
          figure((width) => drawPainMap(pains, links, COLOURS.light, width), MAP_PERCENT),
          small(key, 2),
        ],
        pains.map((pain, index) => [painBlock(pain, index), patternLine(pain, input)]),
      ],
      6
    ),
  ];
}

export const linkSection = ({ links }: ReportInput) =>
  links.length > 0 &&
  section(
    'Possible links',
    line(
      [
        links.map(({ title, evidence }) => [title, quiet(` (${EVIDENCE[evidence]}). `)]),
        linkPattern(links) && strong('The three may be one pattern.'),
      ],
      4
    )
  );

export const linkReasonSection = ({ links }: ReportInput) =>
  links.length > 0 &&
  section(
    'Why the pains may be linked',
    table(
      [30, 70],
      links.map(({ title, reason }) => [strong(title), reason])
    )
  );

export const noteSection = ({ notes }: ReportInput) =>
  notes.slice(0, NOTES_LISTED).map(({ fact, pain }, index) => {
    const note = fact.note ?? '';
    const block = [
      index === 0 && heading('In their own words'),
      line([strong(placeLabel(pain)), quiet(`, ${dayWords(fact.at)}`)], 5),
      typed(note),
    ];
    const isShort =
      note.length <= SHORT_NOTE.characters && note.split('\n').length <= SHORT_NOTE.lines;
    return isShort ? together(block) : block;
  });

function toldLine({ fact, pain }: Told) {
  if (fact.score === null) {
    return line(toldLabel({ fact, pain }));
  }
  const said = fact.description ? painSummary(pain) : `${fact.score} of 10`;
  return line([strong(placeLabel(pain)), `: ${said}`]);
}

export const earlierSection = ({ entries, pains }: ReportInput) =>
  entries.length > (pains.length > 0 ? 1 : 0) &&
  section(
    'The latest entries',
    table(
      [22, 78],
      entries
        .slice(0, ENTRIES_LISTED)
        .map(({ at, told }) => [quiet(minuteOf(at)), told.map(toldLine)])
    )
  );
