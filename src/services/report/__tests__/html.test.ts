import fc from 'fast-check';

import { markup } from '../html';

const unescaped = (html) =>
  html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test('any text comes through whole, and never as markup', () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>&"\'/#3;b é\n') });
  fc.assert(
    fc.property(text, (words) => {
      const inside = markup`<p>${[[words]]}</p>`.source.slice(3, -4);
      expect(inside).not.toMatch(/[<>"']/);
      expect(unescaped(inside)).toBe(words);
    })
  );
});

test('nests markup, prints a zero and leaves out what is absent', () => {
  expect(markup`<p>${markup`<b>${0}</b>`}${[false, null, undefined]}</p>`.source).toBe(
    '<p><b>0</b></p>'
  );
});
