// Renders one demonstration to H.264, on its own thread. Bundled as render-worker.js.
import { parentPort, workerData } from 'node:worker_threads';

import { Resvg } from '@resvg/resvg-js';
import { createH264MP4Encoder } from 'h264-mp4-encoder';

import { drawAt } from '@/services/demo/draw';
import { loopSeconds } from '@/services/demo/poses';
import { stageOf } from '@/services/demo/stage';
import { svgOf } from '@/services/demo/svg';
import type { Demo } from '@/types/demo';

import { FORMAT } from './format';

const rasterise = (svg: string) =>
  new Resvg(svg, {
    font: { loadSystemFonts: false },
    fitTo: { mode: 'width', value: FORMAT.width },
  }).render().pixels;

async function encode(demo: Demo) {
  const stage = stageOf(demo);
  const seconds = loopSeconds(stage.passages);
  const frames = Math.round(seconds * FORMAT.frameRate);
  const encoder = Object.assign(await createH264MP4Encoder(), FORMAT);
  encoder.initialize();

  let last: { svg: string; pixels: Buffer } | undefined;
  for (let frame = 0; frame < frames; frame++) {
    const svg = svgOf(drawAt(stage, (frame / frames) * seconds));
    last = svg === last?.svg ? last : { svg, pixels: rasterise(svg) };
    encoder.addFrameRgba(last.pixels);
    // resvg frees its images only between turns of the event loop.
    await new Promise(setImmediate);
  }
  encoder.finalize();
  return encoder.FS.readFile(encoder.outputFilename);
}

void encode(workerData).then((clip) => parentPort?.postMessage(clip));
