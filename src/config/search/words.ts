import type { PainType, Side } from '@/types/region';

export const SIDE_WORDS: Record<Side, string> = {
  left: 'left l lt lh lhs lft lef lefy lefr',
  right: 'right r rt rh rhs rite rght righy righr',
  both: 'both bilateral bilat each either across',
  centre: 'middle',
};

/** Only words that say how it feels: "ache" and "pulled" name no type. */
export const TYPE_WORDS: Record<PainType, string> = {
  sharp: 'sharp cutting',
  dull: 'dull aching achy achey nagging gnawing',
  burning: 'burning burns searing stinging',
  pulling: 'pulling pulls tight tightness tugging',
  radiating: 'radiating radiates spreading spreads travelling traveling travels',
  stabbing: 'stabbing stabs stabby jabbing jabs piercing',
  stiff: 'stiff stiffness stiffens',
  tingling: 'tingling tingles tingly numb numbness prickling paraesthesia paresthesia',
};

/** Other ways to say a word that the terms use, common misspellings among them. */
export const SYNONYMS: Record<string, string> = {
  back: 'behind posterior bak',
  front: 'anterior',
  inner: 'inside medial',
  outer: 'outside lateral',
  lower: 'low base',
  under: 'below beneath underneath underside',
  middle: 'mid centre center central',
  foot: 'feet',
  calf: 'calves',
  tooth: 'teeth',
  knee: 'nee kne',
  neck: 'nek kneck',
  tail: 'tale',
  blade: 'blaid blad',
  wrist: 'rist',
  thumb: 'thum',
  heel: 'heal',
  sole: 'soul',
  waist: 'waste',
  thigh: 'thy',
  knuckle: 'nuckle',
  breath: 'breathe breathing',
  fever: 'feverish temperature',
  pee: 'peeing weeing urinate urinating',
  swollen: 'swelling swelled',
  sciatica: 'siatica syatica cyatica psiatica',
  coccyx: 'coxix cocyx coxyx cocsix',
};

/** One of a pair, so that the plural means both. Ten fingers or ribs may be on one side. */
export const PAIRED_WORDS =
  'temple shoulder blade arm forearm elbow wrist thumb hand palm buttock hip thigh leg knee kneecap shin calf ankle heel sole foot';

/** These part one place from the next: "my back when I bend my knee". */
export const JOINING_WORDS =
  ', . and or but also plus with when while after if then to into down from since because';

/** Never read as a slip for a body word, though many are one letter from one. */
export const SMALL_WORDS = `a about ache ached aches again all along always am an any are
  area around as at bad badly band be been bend bending bit bowl bowls broke by can cant
  cheese could crashing day days did do does doing dont during even ever fact feel feeling
  feels fell felt fine for get gets getting glad go goes going got had hard has have having
  he hear heard heat heavy help her here him his hit hold hurt hurting hurts i im in is it
  its ive just keen keep keeps kneel kneeling knelt last least lift lifting like live lives
  long lot lying me might month months more morning most move moving much muscle my near
  need never next night no not now of off often on one only other our out over pain painful
  pains part play playing problem public pulled quite reach reaching really region run
  running same seating sensation she should sides singing single sleep so some sometimes
  sore spin stairs stand standing start started step steps still strike stubbing swearing
  swollen than that the their there these they thing think this those though time tired
  today too trouble turn turning twisted two up very walk walking was way we week weeks were
  what where which will work worse worst would year years you your`;

/** Things and doings that people mention, and that are no slip for a body word either. */
export const EVERYDAY_WORDS = `angle bag ballet banister basket bed bent bin book boot bottle
  bruise bump bus call car carpet cat check click cloth clothe cook crack cricket crouch
  crouching crunch crutch desk dog eat falling first food fork grab ground gym handle health
  injection jar lavatory lay losing lounge lunge medical name nap new noise note overdo
  overdone overuse peeling person pill read rest riding rowing rub sandal sat shopping skating
  skin slipper slipping stepped stepping stretch stroll strong summer table tablet tender
  toilet tore trip tripped waking wearing weeding wedding weeping winter write`;

/** The neighbours that tell a word's sense. */
export const CUES = {
  beforeSide: 'the my his her on in mostly mainly only just its not',
  afterSide: 'side sides sided one of',
  pain: 'pain pains painful ache aches hurt hurts sore swollen bad is only too worse not tear injury strain replacement oa',
  /** "Right behind my knee" says how exactly, not which. */
  position: 'behind under underneath below beneath above between inside',
  /** Types that are also things to do or wear: "pulling weeds", "tight shoes". */
  activity: 'pulling pull cutting spreading travel travelling traveling tight',
  beforeActivity: 'i when while after from since',
  /** These say where on a part it hurts, and not which of a pair the part is. */
  within: 'across middle',
  /** These lead from a pain to where it travels. */
  onwards: 'into down',
  withinTerm: 'of my the his her a in on at part area',
  denies: 'not no never without isnt arent dont doesnt didnt neither nor',
  withinDenial: 'the my a any in on really so much very have get feel hurt pain',
  afterFine: ', . and but now its it the my just only',
};
