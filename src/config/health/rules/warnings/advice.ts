import { LINKS } from '../../links';

// Steps and sources that several topics share.

export const HEADACHE = { guideline: 'NHS advice on headaches', link: LINKS.head };
export const BACK_PAIN = 'NHS advice on back pain';
export const SPRAINS = 'NHS advice on sprains and strains';

export const NOT_ALONE = 'Have someone stay with you.';
export const LIE_STILL = 'Lie still, and do not eat or drink.';
export const HEAD_WARNING =
  'Call the emergency number if you get confused, weak or drowsy, or lose any sight.';
export const CORD_WARNING =
  'Call the emergency number if your legs weaken, you go numb between them, or you cannot pee.';
export const BELLY_WARNING =
  'Call the emergency number if you feel faint or confused, or the pain gets much worse.';
export const FEVER_WARNING =
  'Call the emergency number if you get a high fever, or feel faint or confused.';
export const IFOMPT = 'IFOMPT red flags framework (2020)';
