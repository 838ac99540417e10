export const table = (head: string[], rows: string[][]) =>
  [head, head.map(() => '---'), ...rows]
    .map((row) => `| ${row.join(' | ')} |`)
    .join('\n');

export const code = (id: string) => `\`${id}\``;

/** A condition's text, without the brackets around the whole of it. */
export const bare = (text: string) => text.replace(/^\((.*)\)$/, '$1');
