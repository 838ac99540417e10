const MAX_CHARACTERS = 2000;

/**
 * Lower-case words with single spaces and no apostrophes. A comma and a full stop are words
 * too, and stand for all the punctuation that parts phrases and sentences.
 */
export const plainText = (query: string) =>
  query
    .slice(0, MAX_CHARACTERS)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]s\b|['’`]/g, '')
    .replace(/\b(l|r|lt|rt)\./g, '$1 ')
    .replace(/\/ ?10\b/g, ' out of 10')
    .replace(/[&+]/g, ' and ')
    .replace(/(?:[!?\n]|\.(?!\d)|\.(?<!\d\.))+/g, ' . ')
    .replace(/[,;]+/g, ' , ')
    .replace(/[^a-z0-9,.]+/g, ' ')
    .replace(/\b(left|right|both)(?!er|over|ful|eous)(?=[a-z]{3})/g, '$1 ')
    .replace(
      /\b(can ?not|couldnt|unable to|(not|havent|hasnt) (been )?able to)\b/g,
      'cant'
    )
    .replace(/\b(do|does|did) not\b/g, '$1nt')
    .trim();

export const wordsIn = (text: string): string[] => text.match(/\S+/g) ?? [];

export const wholeWords = ({ source }: RegExp) => new RegExp(`\\b(?:${source})\\b`, 'g');
