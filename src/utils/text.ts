export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalise = (text: string) =>
  text.charAt(0).toLowerCase() + text.slice(1);

/** "a", "a and b", "a, b and c". */
export const listOf = (items: readonly string[], word = 'and') =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${word} ${items[items.length - 1]}`;

/** "1 week", "3 weeks". */
export const countOf = (count: number, noun: string, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

export const countWords = (text: string) => text.split(' ').length;
