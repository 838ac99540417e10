// Draws the key poses of demonstrations to a PNG, and lists their faults.
// Usage: tsx scripts/contact-sheet.ts TABLE.ts OUT.png [ID_PATTERN]
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { z } from 'zod';

import { PICTURE } from '@/services/demo/camera';
import { checkDemo } from '@/services/demo/check';
import { viewFaults } from '@/services/demo/clarity';
import { drawMoment } from '@/services/demo/draw';
import { still } from '@/services/demo/poses';
import { stageOf } from '@/services/demo/stage';
import { svgOf } from '@/services/demo/svg';
import { demoSchema } from '@/types/demo';

const COLUMNS = 8;
const ROWS = 7;
const CELL = { width: PICTURE.width + 8, height: PICTURE.height + 56 };
const SHEET_WIDTH = 2000;

const tableSchema = z.record(z.string(), demoSchema);

function writeSheet(cells: string[], file: string) {
  const placed = cells.map((cell, index) => {
    const x = (index % COLUMNS) * CELL.width;
    const y = Math.floor(index / COLUMNS) * CELL.height;
    return `<g transform="translate(${x} ${y})">${cell}</g>`;
  });
  const height = Math.ceil(cells.length / COLUMNS) * CELL.height;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${
    COLUMNS * CELL.width
  }" height="${height}">${placed.join('')}</svg>`;
  const image = new Resvg(svg, {
    background: 'black',
    fitTo: { mode: 'width', value: SHEET_WIDTH },
  });
  writeFileSync(file, image.render().asPng());
  console.log(file);
}

async function main([table, out, pattern = '']: string[]) {
  if (!table || !out)
    throw new Error('Usage: contact-sheet TABLE.ts OUT.png [ID_PATTERN]');
  const exported: Record<string, unknown> = await import(resolve(table));
  const demos = Object.entries(exported)
    .filter(([name]) => name.endsWith('DEMOS'))
    .flatMap(([, value]) => Object.entries(tableSchema.parse(value)))
    .filter(([id]) => new RegExp(pattern).test(id));
  if (!demos.length)
    throw new Error('No export named ...DEMOS holds such a demonstration.');

  const cells = demos.flatMap(([id, demo]) => {
    const stage = stageOf(demo);
    const faults = [...checkDemo(demo), ...viewFaults(stage)];
    faults.forEach((fault) => console.log(`${id}: ${fault}`));
    return stage.keys.map(
      (key, index) =>
        `<text y="44" font-size="36" font-family="DejaVu Sans, Arial" fill="${
          faults.length ? 'tomato' : 'white'
        }">${index ? index + 1 : id}</text>` +
        `<g transform="translate(0 56)">${svgOf(drawMoment(stage, still(key)))}</g>`
    );
  });
  const perSheet = COLUMNS * ROWS;
  for (let page = 0; page * perSheet < cells.length; page++) {
    const file = page ? out.replace(/(\.png)?$/, `-${page + 1}.png`) : out;
    writeSheet(cells.slice(page * perSheet, (page + 1) * perSheet), file);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
