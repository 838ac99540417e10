export interface SearchNote {
  title: string;
  body: string;
  /** It may need help now or today. */
  urgent: boolean;
}

export interface NoteTerms extends Omit<SearchNote, 'urgent'> {
  /** Separated by commas, and read as the terms of places are. */
  terms: string;
  /** Each needs a word from every part between its plus signs, anywhere in the query. */
  signs?: string[];
  /** Wordings that count as they stand, though many hold a denial: "no feeling". */
  phrases?: RegExp[];
}

const HELP_NOW = 'This may need help now';
const CHECK_FIRST = 'Have this checked first';
const TALK_TODAY = 'Talk to someone today about how you feel';
export const URGENT_TITLES = [HELP_NOW, CHECK_FIRST, TALK_TODAY];

/** For what exercise cannot help: whom to see instead. The most urgent comes first. */
export const NOTE_TERMS: NoteTerms[] = [
  {
    terms: 'overdosed',
    phrases: [
      /(took|taken|had|swallowed) ((too m(any|uch)|a (whole|bottle|handful|packet)|(?<=swallowed )all)( \w+){0,3}?|\d\d( of my)?( pain)?) ?(killers|pills|tablets|med(s|ic\w+)|paracetamol|tylenol|ibuprofen|aspirin|codeine|morphine|tramadol)/,
    ],
    title: HELP_NOW,
    body: 'Call your emergency number or a poisons line now if you have taken too much medicine, even if you feel well.',
  },
  {
    terms: 'suicide, suicidal, overdose',
    phrases: [
      /(want to|wanna) die|(better off|rather be|wish i (was|were)) dead|better off (without me|if i (wasnt|was not|werent) (here|around))/,
      /dont want to (live|be (here|alive)|wake up(?! (with|in|at|every)))/,
      /(end|ending|take|taking) my (own )?life(?! back)|end(ing)? (it all|things)|(want to|going to) end it/,
      /(no point|no reason|not worth|isnt worth) (in |to )?(live|living|going on)/,
      /cant go on(?=$| ([,.]|like|any|living|with))|cant (take|do) (it|this) any ?more/,
      /(kill|harm|top)(p?ing)? myself|self harm/,
    ],
    title: TALK_TODAY,
    body: 'You need not face this alone. Ring your doctor or a crisis line today. Call your emergency number if you cannot stay safe, or have taken too much medicine.',
  },
  {
    terms:
      'heart attack, heart, angina, stroke, breathless, breathlessness, crushing, palpitations',
    signs: [
      'chest breastbone sternum + tight tightness pressure heavy heaviness squeezing crushed weight elephant sweating sweaty sweat clammy sick nausea dizzy breath arm jaw walk walking uphill stairs',
      'jaw arm + clammy sweaty sweating sweat',
      'breath + cant short shortness out hard hardly barely trouble difficult difficulty struggling gasping',
      'face mouth + droop drooping droopy dropped lopsided numb numbness weak',
      'slurred slurring fainted unconscious',
      'cant + speak',
      'speech + funny strange odd garbled muddled gone',
    ],
    phrases: [
      /not breathing|feel(ing)? faint|words (are )?(coming|come) out wrong|(passed|passing|blacked|blacking) out|i (just )?collapsed/,
    ],
    title: HELP_NOW,
    body: 'Call your emergency number if your chest is tight or heavy, or its pain spreads or makes you sweaty or sick. Call too if you are short of breath or faint, or have a drooping face or slurred speech. Otherwise, ask a doctor about it today.',
  },
  {
    terms: 'aneurysm, aorta, haemorrhage, hemorrhage',
    signs: [
      'tearing ripping pulsing pulsating + chest back backache blade belly tummy stomach abdomen',
      'blood + cough coughing coughed vomit vomiting vomited threw throwing',
      'poo poop stool + black tarry',
    ],
    title: HELP_NOW,
    body: 'Call your emergency number for a sudden, tearing pain in your chest, back or belly, or pain with a pulsing lump in your belly. Call too if you cough or vomit blood, or your poo is black and sticky.',
  },
  {
    terms: 'cauda equina, incontinent, incontinence',
    phrases: [
      /(wet|wetting|soiled|soiling|poop?ed|[pw]eed|messed) (myself|the bed)/,
      /(no|dont have) (any )?((bladder|bowel) control|control (\w+ ){1,2}(bladder|bowels?))/,
      /cant ([pw]ee|urinate|pass (water|urine)|(empty|hold) my (bladder|[pw]ee))/,
      /(trouble|struggling|struggle|difficulty|difficult|hard) (to )?([pw]ee(ing)?|urinat\w+|pass(ing)? (water|urine))/,
      /(cant|dont) (feel|tell) when i (\w+ ){0,3}([pw]ee|poo|toilet|loo)/,
      /leak(s|ed|ing)? wee/,
      /(havent|hasnt|not) ([pw]eed|[pw]eeing|passed (water|urine))/,
      /(cant feel|dont feel|numb) (it |the |anything )?((toilet|loo) (paper|roll)|when i wipe)/,
    ],
    signs: [
      'bladder bowel pee urine poo + control leaking retention',
      'dead + crotch genitals privates private',
      'numb numbness tingling + saddle crotch groin genitals privates private perineum anus buttock bum bottom butt',
    ],
    title: HELP_NOW,
    body: 'Get emergency care if you are newly numb between your legs or around your bottom. Do the same if you have back or leg pain, and newly cannot pee or control your bladder or bowels. If none of this is new, tell your doctor.',
  },
  {
    terms: 'thunderclap, meningitis, concussion',
    signs: [
      'headache + worst sudden suddenly confused',
      'head + worst + ever life',
      'head + hit banged bumped knocked',
      'head headache neck + fever',
    ],
    title: HELP_NOW,
    body: 'Call your emergency number for a sudden, severe headache, or a fever with a rigid neck. Call too if you are confused, or blacked out or were sick after a blow to the head. Otherwise, ask a doctor about it today.',
  },
  {
    terms: 'paralysed, paralyzed, paralysis',
    phrases: [
      /(no|any|lost|losing|loss of) (all |the )*(feeling|sensation)(?! of)/,
      /(cant|dont|barely|hardly) feel (my|anything)/,
      /(no|lost|losing|loss of) (all |the )*(strength|power|use of)/,
      /(cant|barely|hardly) (move (\w+ ){0,3}(arm|hand|finger)|(move|lift|raise|wiggle) (\w+ ){0,3}(leg|foot|feet|toe))s?/,
      /(leg|foot|feet|arm|hand)s? (\w+ )?((wont|doesnt|dont|will not|not|stopped) (move|moving|work|working)|(gone|went) (dead|limp|floppy))/,
      /legs (\w+ )?(gave|give|giving) (way|out)/,
    ],
    signs: [
      'arm hand leg foot side + weak weaker weakness',
      'both + leg + numb numbness',
      'foot + drop dragging drags slapping slaps floppy',
    ],
    title: HELP_NOW,
    body: 'Call your emergency number if you lost feeling or strength all at once, after an injury, or in both legs. If it is new or getting worse, get medical advice today.',
  },
  {
    terms: 'arteritis',
    signs: [
      'temple head headache jaw scalp + blurry blurred vision eyesight sight double curtain blind',
    ],
    title: HELP_NOW,
    body: 'Get emergency care if your sight has changed along with pain in your head, temple or jaw. If your sight is as usual, ask a doctor about it today.',
  },
  {
    terms: 'gangrene, compound fracture',
    signs: [
      'arm hand leg foot + cold + blue pale white purple',
      'bone + sticking poking + out through',
    ],
    title: HELP_NOW,
    body: 'Call your emergency number if an arm, leg, hand or foot has suddenly turned cold and pale or blue. Call too if a bone shows through the skin after an injury. If none of this is new, tell your doctor.',
  },
  {
    terms: 'collision',
    phrases: [
      /(came|knocked|thrown) off (my|a|the) (motor ?)?(bike|cycle|horse|scooter)/,
    ],
    signs: [
      'neck back backache spine head headache + crash crashed',
      'neck back backache spine head headache + fell fall fallen + ladder roof horse bike stairs height',
    ],
    title: HELP_NOW,
    body: 'Keep still and call your emergency number if your head, neck or back hurts after a crash or a fall from a height, and nobody has examined you. If it was long ago, tell your doctor.',
  },
  {
    terms: 'ectopic, miscarrying',
    signs: ['pregnant pregnancy + bleeding bleed spotting contractions waters'],
    title: HELP_NOW,
    body: 'In pregnancy, ring your midwife or maternity unit now if you bleed, leak fluid or have regular tightenings. Call your emergency number if the bleeding is heavy, the pain is severe or you feel faint.',
  },
  {
    terms: 'dvt, clot, thrombosis, fracture, broken, dislocated',
    phrases: [/(been|stuck) on the floor/],
    signs: [
      'calf leg thigh + swollen hot warm red puffy bigger larger fatter thicker ballooned',
      'calf leg thigh + twice double doubled + size big',
      'cant + put bear take + weight',
      'fell fall fallen + cant bent crooked wonky deformed',
      'shoulder kneecap hip finger + popped + out',
      'broke fractured',
    ],
    title: CHECK_FIRST,
    body: 'Get medical advice today if a leg is hot or swollen or will not take your weight, or if you suspect a clot or a broken or dislocated bone. Call your emergency number if you cannot stand after a fall.',
  },
  {
    terms: 'ruptured',
    signs: ['heard felt + pop snap + cant', 'knee + locked + straighten stuck'],
    title: CHECK_FIRST,
    body: 'Get medical advice today if you felt a snap or pop and cannot use the limb as usual, or if a joint is locked and will not straighten.',
  },
  {
    terms: 'myelopathy',
    signs: ['hand + clumsy + balance unsteady neck'],
    title: CHECK_FIRST,
    body: 'Get medical advice today if your hands have turned clumsy, or you are newly unsteady on your feet.',
  },
  {
    terms: 'cancer, tumour, tumor',
    phrases: [
      /(losing|lost) (\w+ ){0,3}weight (without|for no)/,
      /(?<!(no|not|without|any|or|for) )weight loss/,
    ],
    title: CHECK_FIRST,
    body: 'Ask a doctor about new pain before you exercise if you have had cancer, or are losing weight without trying. Ring today if the pain is in your back or neck.',
  },
  {
    terms:
      'genitals, penis, testicle, testis, scrotum, vagina, vulva, private parts, privates, prostate, ovary, womb, uterus, period, menstrual, pelvic floor, perineum',
    title: 'A doctor is the right person for this',
    body: 'Pain here is common, and a doctor or a sexual health clinic can help. These exercises are not made for it. Get help now for sudden, strong pain in a testicle or low in the belly.',
  },
  {
    terms: 'eye, eyeball, eyelid, eyesight, vision',
    title: 'Eye pain needs an eye check',
    body: 'Exercise will not help a sore eye. Ask an optician, pharmacist or doctor. Get help now if the eye is red and painful, or your sight has changed.',
  },
  {
    terms: 'tooth, toothache, gum, molar, wisdom tooth, dental, mouth, tongue, lip',
    title: 'A dentist can help with this',
    body: 'Exercise will not help a sore tooth or mouth. See a dentist, and do so today if your face is swollen. If it is the jaw that hurts when you chew, search for "jaw".',
  },
  {
    terms: 'ear, earache, eardrum, inner ear, tinnitus',
    title: 'Ask a pharmacist or doctor about your ear',
    body: 'Exercise will not help an earache. Get advice today if you also have a fever, fluid from the ear or a change in hearing. If it hurts when you chew, search for "jaw".',
  },
  {
    terms: 'throat, tonsil, nose, sinus, sinuses, sinusitis, glands',
    title: 'Ask a pharmacist or doctor',
    body: 'Exercise will not help a sore throat or nose. A pharmacist is a good first step. Get help now if it is hard to breathe or swallow.',
  },
  {
    terms: 'breast, nipple, boob',
    title: 'Have breast pain checked by a doctor',
    body: 'It is rarely serious, but these exercises are not made for it. Book soon if you notice a lump or a change in the skin. For the muscles beneath, search for "chest".',
  },
  {
    terms:
      'kidney, bladder, urine, pee, liver, gallbladder, gall bladder, gallstone, appendix, appendicitis, bowel, lung, heartburn, indigestion, ulcer, hernia, anus, rectum, piles, haemorrhoids, hemorrhoids',
    phrases: [/(i|to) wee/],
    title: 'This is one for a doctor',
    body: 'These exercises are for muscles and joints, and will not help pain from inside the body. See a doctor, and do so today if the pain is strong or you have a fever. If you only mean the place, search for "flank" or "belly".',
  },
  {
    terms: 'fever, infected, infection',
    signs: [
      'swollen + hot red',
      'shivers shivery shivering chills + hot red swollen',
      'blood + poo poop stool',
      'red + line streak + cut wound bite scratch',
      'diabetic diabetes + toe foot heel + black ulcer wound',
    ],
    title: CHECK_FIRST,
    body: 'Get medical advice today for pain with a fever or bleeding, or for a place that is hot, red and swollen. Call your emergency number if you feel very ill.',
  },
  {
    terms: 'rash, shingles, blister, eczema, wound, toenail, fingernail',
    title: 'Ask a pharmacist or doctor about your skin',
    body: 'Exercise will not help sore skin or nails. Get advice today for a painful rash, or for redness that is spreading.',
  },
  {
    terms: 'everywhere, whole body, fibromyalgia, widespread',
    phrases: [
      /^((i|it|im|pains?|aches?|aching|hurts?|sore) )*all over$|all over my body/,
    ],
    title: 'Start with the places that bother you most',
    body: 'Mark the worst one first. Under Measures you can then say that more places hurt, and get advice for that.',
  },
];
