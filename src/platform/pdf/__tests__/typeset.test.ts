import fc from 'fast-check';

import { fontsFor, typeset } from '../typeset.web';

const FONTS = {
  Latin: { draws: /^[ -~é]*$/u },
  Arabic: { draws: /^[\u0600-\u06ff]*$/u },
  Signs: { draws: /^[→✓]*$/u },
};
const textOf = (runs) => runs.map(({ text }) => text);
const set = (text, letters = 99) =>
  typeset(text, FONTS, (line) => textOf(line).join('').length <= letters);

test('each character gets the first font that has it, or else its code', () => {
  expect(set('cafe\u0301 →✓\ufe0f痛')).toEqual([
    { text: 'café ', font: 'Latin' },
    { text: '→✓\ufe0f', font: 'Signs' },
    { text: '[U+75DB]' },
  ]);
  expect(fontsFor('a\n→', FONTS)).toEqual(new Set(['Latin', 'Signs']));
});

const [PAIN, BACK, DAYS] = ['ألم', 'الظهر', 'أيام'];

test.each([
  ['words', `${PAIN} ${BACK}.`, ['.', BACK, ' ', PAIN]],
  [
    'brackets and a number',
    `${PAIN} (12 ${DAYS})`,
    ['(', DAYS, ' ', '1', '2', ')', ' ', PAIN],
  ],
  ['English inside', `${PAIN} low back`, ['low', ' ', 'back', ' ', PAIN]],
  ['Persian digits in English', 'for ۱۲', ['for', ' ', '۱', '۲']],
])('Arabic reads from the right: %s', (_, text, fromTheLeft) => {
  expect(textOf(set(text))).toEqual(fromTheLeft);
});

test('the first words of a long paragraph are on its first line', () => {
  expect(textOf(set(`${PAIN} ${BACK} ${DAYS}`, 10))).toEqual([
    BACK,
    ' ',
    PAIN,
    '\n',
    DAYS,
  ]);
});

test('no character is lost or added, at any width', () => {
  const letters = (text) => [...text.replace(/\s/g, '')].sort();
  const typed = fc.string({
    unit: fc.constantFrom(...`${PAIN}${BACK}ab1٤.→  \n`),
    size: 'medium',
  });
  fc.assert(
    fc.property(typed, fc.integer({ min: 1, max: 30 }), (text, width) => {
      expect(letters(textOf(set(text, width)).join(''))).toEqual(letters(text));
    })
  );
});
