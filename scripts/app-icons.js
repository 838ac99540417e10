// Draws the phones' icons from web/icon.svg. Run it after changing that file.
const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const { Resvg } = require('@resvg/resvg-js');

const root = path.join(__dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/PainExerciseTherapy/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_POINTS = 120;

const icon = fs.readFileSync(path.join(root, 'web/icon.svg'), 'utf8');
const withCorners = (radius) => icon.replace(/rx="\d+"/, `rx="${radius}"`);
// A launcher shows the middle two thirds of an adaptive icon.
const foreground = icon
  .replace(/<rect [^>]+>/, '')
  .replace('0 0 512 512', '-128 -128 768 768');

const draw = (svg, value) => new Resvg(svg, { fitTo: { mode: 'width', value } }).render();

function save(file, png) {
  fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
  fs.writeFileSync(path.join(root, file), png);
}

function pngChunk(type, data) {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    data,
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(zlib.crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** The App Store refuses an icon with an alpha channel, and resvg always writes one. */
function opaquePng(image) {
  const { width, height, pixels } = image;
  const png = image.asPng();
  const header = Buffer.from(png.subarray(16, 29));
  header[9] = 2; // The colour type: RGB.
  const rgb = pixels.filter((_byte, index) => index % 4 !== 3);
  const rows = Array.from({ length: height }, (_, row) => [
    Buffer.of(0),
    rgb.subarray(row * width * 3, (row + 1) * width * 3),
  ]);
  return Buffer.concat([
    png.subarray(0, 8),
    pngChunk('IHDR', header),
    pngChunk('IDAT', zlib.deflateSync(Buffer.concat(rows.flat()))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  save(`${folder}/ic_launcher.png`, draw(icon, 48 * scale).asPng());
  save(`${folder}/ic_launcher_round.png`, draw(withCorners(256), 48 * scale).asPng());
  save(`${folder}/ic_launcher_foreground.png`, draw(foreground, 108 * scale).asPng());
}
save(`${ANDROID}/drawable-xxhdpi/launch_icon.png`, draw(icon, LAUNCH_POINTS * 3).asPng());

save(`${IOS}/AppIcon.appiconset/icon.png`, opaquePng(draw(withCorners(0), 1024)));
for (const scale of [2, 3]) {
  const png = draw(icon, LAUNCH_POINTS * scale).asPng();
  save(`${IOS}/LaunchIcon.imageset/icon@${scale}x.png`, png);
}
