/**
 * Phrases whose words would mislead one by one. They are rewritten in this order, in lower-case
 * text that has no apostrophes and has "and" for its punctuation.
 */
// prettier-ignore
export const IDIOMS: [RegExp, string][] = [
  [/\bpins (and |n )?ne\w*/g, 'tingling'],
  [/\bon fire\b/g, 'burning'],

  // What dictation hears.
  [/\bmy write\b/g, 'my right'],
  [/\b(my|left|right) soldier/g, '$1 shoulder'],
  [/\bfour arm/g, 'forearm'],
  [/\bham string/g, 'hamstring'],
  [/\ba kill[ie]+s\b/g, 'achilles'],

  // Warnings, many of them worded as denials.
  [/\b(can not|(not|havent|hasnt) (been )?able to|not(?= (breathing|peeing)))\b/g, 'cant'],
  [/\b(no|any|lost|losing|loss of) (all |the )*(feeling|sensation)\b(?! of)|\b(cant|cannot|dont|barely|hardly) feel(?= (my|anything)\b)/g, 'unfeeling and numb'],
  [/\b(no|lost|losing|loss of) (all |the )*(strength|power|use of)\b/g, 'weak'],
  [/\b(no|dont have) (?=(\w+ )?control\b)/g, ''],
  [/\b(wet|wetting|soiled|soiling) (myself|the bed)\b/g, 'incontinent'],
  [/\b(i|to|cant|cannot) wee\b/g, '$1 pee'],
  [/\b(cant|cannot|unable to) (pee|urinate|pass (water|urine)|(empty|hold) my (bladder|[pw]ee))\b/g, 'urine retention'],
  [/\b(havent|hasnt|not) ([pw]eed|passed (water|urine))\b/g, 'urine retention'],
  [/\b(cant feel|cannot feel|dont feel|numb) (it |the |anything )?((toilet|loo) (paper|roll)|when i wipe)\b/g, 'numb crotch'],
  [/\b(took|taken|had|swallowed) (too m(any|uch)|a (whole|bottle))( \w+){0,3}? ?(killers|pills|tablets|med(s|ic\w+)|paracetamol|tylenol|ibuprofen|aspirin|codeine|morphine|tramadol)\b/g, 'overdosed'],
  [/\b(losing|lost) (\w+ ){0,3}weight (without|for no)\b|\b(unexplained|and|with) weight loss\b/g, 'and weightloss'],
  [/\b(passed|blacked) out\b/g, 'fainted'],
  [/\bbetween (my |the )?legs\b/g, 'crotch'],
  [/\b(want to die|(kill|harm)(ing)? myself|end(ing)? (it all|my life)|better off dead|self harm|dont want to live)\b/g, 'suicidal'],

  // Words taken back, and denials that are none.
  [/\b(?:left|right) ((?:\w+ ){0,3}?)(?:sorry|i meant?|oops|no) (?:(?:and|wait|sorry|i meant?|the|my) )*(left|right)\b(?! \w+ pain)/g, '$1$2'],
  [/\b((is|are|feels?) (fine|ok|okay|alright|all right)|(doesnt|dont|does not) hurt(?! [io]n))\b/g, 'fine'],
  [/\b(rather than|instead of)\b/g, 'not'],
  [/\bhope (its|it is|this is|it) (not|isnt)\b|\bno (?=(my|the)\b)/g, ''],

  // Side words that name no side, or not that of the pain.
  [/\b(left|right|both)(?!er|over|ful|eous)(?=[a-z]{3})/g, '$1 '],
  [/\b(left|right) hand side\b/g, '$1 side'],
  [/\b(left (and |or )?right|right (and |or )?left|l (and )?r|b l)\b/g, 'both'],
  [/\bturn(ing)? (my |the )?head\b/g, 'headturn turn'],
  [/\b(?:turn|look|lean|twist|bend|tilt)(?:ing)? (?:my head |it |(my \w+ ))?(?:to )?(?:the |my )?(?:left|right|both)(?= *$| (?:and|but|it|my|i|ways|hurts)\b)/g, '$1'],
  [/\b(lie|lying|lay|laying|sleep|sleeping|slept|roll) on(to)? (my |the )?(left|right|either)( side\b|(?= *$| (and|my)\b))/g, ''],
  [/^right (?=and (its|it|my|i|so|well|the)\b)|\bright (?=(now|way|across)\b)/g, ''],
  [/(^|\b(?:and|hurts?|aches?|pain|is) )right (?=(after|when|down|from|into|to)\b)/g, '$1 '],
  [/\bboth (?=(my |the )?(?!feet)\w+[^s ] and \w)/g, ''],
  [/\b(both|across) (my|the)\b/g, '$1'],
  [/\bone of (?:my|the) (\w+)s\b/g, '$1'],
  [/\bmiddle (aged|of (the )?(night|day))\b/g, ''],
  [/^(?:pain |in |on |my |the )*(left |right )?side( pain| hurts)? ?$/, '$1flank'],

  // Body words that name no place, or another one.
  [/\b(come|comes|came|coming|go|goes|going|went|get|got|(lean|bend|sit|reach|step)\w*|lie|lying|while|days|weeks|months|years) back\b(?! (of|pain|ache))/g, ''],
  [/\bback (pain|ache|hurts|is)\b/g, 'backache'],
  [/\b(is|its) back\b(?! of)|\bback (and forth|to work)\b|\bbehind my back\b/g, ''],
  [/\b(my (?:head|arms?|shoulders?|legs?)) back\b/g, '$1'],
  [/\b(and )?(at|round|around) the back\b(?! of)/g, 'behind'],
  [/\b(im|am|been|being) on my feet\b|\bon my feet all\b/g, ''],
  [/\bbottom of\b/g, 'lower'],
  [/\b(inner|outer|medial|lateral|front|top|under|back(?= side of)) side\b/g, '$1'],
  [/\bhalf ?way (down|up) (my|the) (?=back|spine)/g, 'middle '],
  [/\bcrook (?!of)/g, ''],
  [/\bit band\b/g, 'itband'],
  [/\bknee cap/g, 'kneecap'],
  [/\b(?:lift|rais)\w* (?:my |the )?(left |right )?arm(s?)\b/g, '$1shoulder$2'],
  [/\ball over( my body)?$/g, 'allover'],
  [/\b(long periods?|breast stroke)\b|\bperiods? of\b/g, ''],
];
