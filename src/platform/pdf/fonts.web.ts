import Han from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import Hangul from '@fontsource/gowun-dodum/files/gowun-dodum-korean-400-normal.woff';
import Emoji from '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff';
import Arabic from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff';
import Bengali from '@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff';
import Devanagari from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff';
import Gujarati from '@fontsource/noto-sans-gujarati/files/noto-sans-gujarati-gujarati-400-normal.woff';
import Gurmukhi from '@fontsource/noto-sans-gurmukhi/files/noto-sans-gurmukhi-gurmukhi-400-normal.woff';
import Tamil from '@fontsource/noto-sans-tamil/files/noto-sans-tamil-tamil-400-normal.woff';
import Thai from '@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff';
import DejaVu from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';
import Signs from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf';
import pdfMake from 'pdfmake';
import bold from 'pdfmake/build/fonts/Roboto/Roboto-Medium.ttf';
import Roboto from 'pdfmake/build/fonts/Roboto/Roboto-Regular.ttf';

import { fontsFor, type Fonts } from './typeset.web';

// The first that has a character draws it. DejaVu has Hebrew, Armenian, Georgian and rarer signs.
// Each is one whole file, so a request tells the server a script and never a word.
const ON_DEMAND: Fonts = {
  Arabic,
  Thai,
  Devanagari,
  Bengali,
  Gurmukhi,
  Gujarati,
  Tamil,
  Emoji,
  DejaVu,
  Han,
  Hangul,
};
const DOWNLOAD_MS = 60_000;

const ready = new Set<string>();
const family = (name: string) => `pdf-${name}`;

async function install(name: string, base64: string) {
  document.fonts.add(
    await new FontFace(family(name), `url(data:;base64,${base64})`).load()
  );
  pdfMake.addVirtualFileSystem({ [name]: base64, bold: bold.source });
  pdfMake.addFonts({ [name]: { normal: name, bold: name === 'Roboto' ? 'bold' : name } });
  ready.add(name);
}

async function download(address: string) {
  const response = await fetch(address, { signal: AbortSignal.timeout(DOWNLOAD_MS) });
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result).replace(/^[^,]*,/, '');
}

/** The fonts to print this text with. One that cannot be fetched is left out. */
export async function loadFonts(text: string): Promise<Fonts> {
  const all = { Roboto, Signs, ...ON_DEMAND };
  const needed = fontsFor(text, all);
  await Promise.allSettled(
    Object.entries(all)
      .filter(([name]) => needed.has(name) && !ready.has(name))
      .map(async ([name, { source }]) =>
        install(name, name in ON_DEMAND ? await download(source) : source)
      )
  );
  return Object.fromEntries(Object.entries(all).filter(([name]) => ready.has(name)));
}

const ruler = new OffscreenCanvas(1, 1).getContext('2d')!;

/** In ems. */
export function widthOf(text: string, font = 'Roboto') {
  ruler.font = `100px ${family(font)}`;
  return ruler.measureText(text).width / 100;
}
