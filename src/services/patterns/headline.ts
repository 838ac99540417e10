import { PATTERN_WORDS } from '@/config/patterns/words';
import type { SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';

const TOLD = {
  lead: 'A clinician said it is',
  note: 'Their advice comes before anything here.',
};
const NOTHING_FITS = {
  lead: 'From what you told us',
  name: 'No single cause fits well',
  note: 'An examination can find out more. Until then, here is advice for pain in this place.',
};

/** How a pattern is put to the person. Only a clinician's word is ever put as a fact. */
export function headlineOf(
  id: PatternId | undefined,
  { told }: SignedPain,
  leads = true
): typeof NOTHING_FITS & { clinical?: string } {
  if (!id) {
    return told === 'other'
      ? { ...TOLD, name: 'Something that is not on our list' }
      : NOTHING_FITS;
  }
  const { name, clinical } = PATTERN_WORDS[id];
  const guessed = {
    lead: leads ? 'Pain like this is often' : 'It could be',
    note: 'Only an examination can tell for sure.',
  };
  return { name, clinical, ...(id === told ? TOLD : guessed) };
}
