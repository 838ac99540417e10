import type { Drawing, Shape } from '@/types/drawing';

export const escapeMarkup = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const attributes = (values: Record<string, string | number | undefined>) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeMarkup(String(value))}"`
    )
    .join(' ');

function shapeToSvg(shape: Shape): string {
  if (shape.kind === 'group') {
    return `<g transform="translate(${shape.dx} 0)">${shape.shapes
      .map(shapeToSvg)
      .join('')}</g>`;
  }
  if (shape.kind === 'text') {
    const { kind, text, ...rest } = shape;
    return `<${kind} ${attributes(rest)}>${escapeMarkup(text)}</${kind}>`;
  }
  const { kind, ...rest } = shape;
  return `<${kind} ${attributes(rest)}/>`;
}

export function drawingToSvg({ box, shapes }: Drawing, width: number) {
  const height = Math.round((width * box[3]) / box[2]);
  const pen =
    'fill="none" stroke-linecap="round" stroke-linejoin="round" font-family="Roboto, Helvetica, Arial, sans-serif"';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${box.join(
    ' '
  )}"><g ${pen}>${shapes.map(shapeToSvg).join('')}</g></svg>`;
}
