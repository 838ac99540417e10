import type { Drawing } from '@/types/drawing';
import { drawingToSvg, escapeMarkup } from '@/utils/markup';

/** Only this module makes one, so a plain string can never pass for markup. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };
export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return content.map(render).join('');
  }
  return content || content === 0 ? escapeMarkup(String(content)) : '';
}

// Indentation would become empty lines in the browser's PDF.
const unindented = (literal: string) => literal.replace(/\n\s*/g, '');

/** Every value is escaped, unless it was itself made here. */
export const markup = (literals: TemplateStringsArray, ...values: Content[]) =>
  new Markup(
    literals.map((literal, index) => unindented(literal) + render(values[index])).join('')
  );

export const picture = (drawing: Drawing, width: number) =>
  new Markup(drawingToSvg(drawing, width));
