import type { Phrase } from '@/types/search';

const read = (pattern: RegExp, as: string): Phrase => ({ pattern, as });

/** Phrases whose words would mislead one by one. */
// prettier-ignore
export const IDIOMS: Phrase[] = [
  // Other words for a feeling or a place, some of them dictation's.
  read(/pins (and |n )?ne\w*/, 'tingling'),
  read(/on fire/, 'burning'),
  read(/(im|am) burning up/, 'fever'),
  read(/write(?<=my write)/, 'right'),
  read(/soldier(?<=(?:my|left|right|write) soldier)(s?)/, 'shoulder$1'),
  read(/four arm(s?)/, 'forearm$1'),
  read(/(ham|it|knee) (strings?|band|caps?)/, '$1$2'),
  read(/a kill[ie]+s/, 'achilles'),
  read(/between (my |the )?legs/, 'crotch'),
  read(/^(?:pain |in |on |my |the )*(left |right )?side( pain| hurts)?$/, '$1flank'),

  // Words taken back, and denials that are none.
  read(/(?:left|right) ((?:\S+ ){0,3}?)(?:sorry|i meant?|oops|no) (?:(?:[,.]|wait|sorry|i meant?|the|my) )*(left|right)(?! \w+ pain)/, '$1$2'),
  read(/rather than|instead of/, 'not'),
  read(/hope (its|it is|this is|it) (not|isnt)|no(?= (my|the)\b)/, ''),

  // Side words that name both sides, or none.
  read(/(left|right) hand side/, '$1 side'),
  read(/left (and |or )?right|right (and |or )?left|l (and )?r|b l/, 'both'),
  read(/^right(?= [,.] (its|it|my|i|so|well|the)\b)|right(?= (now|a?way|across|next)\b)/, ''),
  read(/right(?<=(?:^|(?:[,.]|\b(?:and|hurts?|aches?|pain|is)) )right)(?= (after|when|down|from|into|to)\b)/, ''),
  read(/both(?= (my |the )?(?!feet)\w+[^s ] and \w)|middle aged|middle of( the)?(?= (night|day))/, ''),
  read(/(both|across) (?:of )?(?:my|the)(?! (?!feet)\w+[^s ] and \w)/, '$1'),
  read(/one of (?:my|the) (\w+)s/, '$1'),

  // Body words that name no place, or a part of another.
  read(/had (an?|my) (\w+ ){1,3}?(replace(d|ment)|surgery|operation|op)( \w+){0,4} ago(?= ([,.] )?(and |but )?now (?!it|(the )?pain))/, ''),
  read(/(com(e|es|ing)|came|go|goes|going|went|get|got|(reach|step)\w*|while|days|weeks|months|years) back(?! (of|pain|ache))/, '$1'),
  read(/(is|its) back(?! (of|pain|ache))|back (and forth|to work)|long periods?|periods? of|breast stroke|crook(?! of)/, ''),
  read(/back(?= (pains?|ache|hurts|is)\b)/, 'backache'),
  read(/back(?<=my (?:head|arms?|shoulders?|legs?) back)(?! (?:pains?|ache|hurts|is)\b)/, ''),
  read(/(at|round|around|on) the back( side)?(?! (of|side|part))/, 'behind'),
  read(/bottoms? of/, 'lower'),
  read(/(on|at|along) the bottoms?(?! of)/, 'lower'),
  read(/(inner|outer|medial|lateral|front|top|under) side|(back) (?:side|part|area|half) of/, '$1$2 of'),
  read(/half ?way (down|up) (my|the)(?= back| spine)|mid ?point/, 'middle'),
];
