import type { Answers, SignId } from '@/types/health';
import type { Pain } from '@/types/pain';

import { isNerveLike } from './nerve';
import {
  BACK,
  BACK_DOWN,
  FLANK_ZONE,
  FOOT,
  HAND,
  HEAD_AND_NECK,
  HEART_ZONE,
  KNEE,
  LIMB,
  SHOULDER,
  SPINE,
  SPINE_OR_BUTTOCK,
  TRUNK,
  VEIN_ZONE,
  WALKING_MUSCLES,
  type Zone,
} from './zones';

type Scope = (pain: Pain, answers: Answers) => boolean;

interface Sign {
  label: string;
  /** Its part of a group's label. */
  short: string;
  clinical: string;
  /** Follows "You said that". */
  said: string;
  shown: Scope;
}

/** A pain up to this old counts as new without asking. */
export const NEW_WEEKS = 2;

const anywhere: Scope = () => true;
const within =
  (...zones: Zone[]): Scope =>
  (pain) =>
    zones.some(({ regions }) => regions.has(pain.regionCode));
const either =
  (...scopes: Scope[]): Scope =>
  (pain, answers) =>
    scopes.some((scope) => scope(pain, answers));

const pregnant: Scope = (_, answers) => answers.pregnant === true;
const aroundBirth = either(pregnant, (_, answers) => answers['recent-birth'] === true);
const NERVE_ANSWERS = [
  'numbness',
  'bladder-change',
  'fever-back-pain',
  'trauma-spine',
] as const;
const nerves = either(
  within(HEAD_AND_NECK, SPINE_OR_BUTTOCK),
  isNerveLike,
  (_, answers) => NERVE_ANSWERS.some((id) => answers[id])
);
const lowNerves: Scope = (pain, answers) =>
  within(SPINE)(pain, answers) ||
  (within(BACK_DOWN)(pain, answers) && nerves(pain, answers));
// Stiff shoulders over 50 can go with an inflamed temple artery.
const temples: Scope = (pain, answers) =>
  within(HEAD_AND_NECK)(pain, answers) ||
  (within(SHOULDER)(pain, answers) && pain.side === 'both' && (answers.age ?? 0) >= 50);

const sign = (
  label: string,
  short: string,
  clinical: string,
  said: string,
  shown: Scope
): Sign => ({ label, short, clinical, said, shown });

// prettier-ignore
export const SIGNS: Record<SignId, Sign> = {
  'after-injury': sign('It followed a fall, blow, twist or other injury', 'an injury', 'Onset after injury', 'it followed an injury', anywhere),
  deformed: sign('It looks bent or out of place', 'looks out of place', 'Deformity', 'the area looks bent or out of place', anywhere),
  'cannot-use': sign('I cannot move it, or put any weight on it', 'will not move', 'Unable to move or bear weight', 'you cannot move the area or put weight on it', anywhere),
  snap: sign('I heard or felt a snap, pop or crack', 'a snap', 'Snap or crack at injury', 'you heard or felt a snap', anywhere),
  'blackout-or-vomiting': sign('I blacked out, or have been sick since', 'a blackout', 'Loss of consciousness or vomiting after injury', 'you blacked out or have been sick since', anywhere),
  'hard-impact': sign('It was a fast crash, a dive or a fall from over a metre', 'a hard impact', 'Dangerous mechanism of injury', 'the injury was a fast crash or a fall from a height', within(HEAD_AND_NECK, BACK, TRUNK)),
  'bone-tender': sign('One spot on the bone is very sore to press', 'a sore bone', 'Focal bony tenderness', 'one spot on the bone is very sore to press', within(KNEE, FOOT, HAND)),

  'sudden-severe': sign('It struck out of the blue as sudden agony, in the last two weeks', 'came on as sudden agony', 'Abrupt, severe onset', 'it struck suddenly and was severe at once', within(HEAD_AND_NECK, BACK, TRUNK, FLANK_ZONE, SHOULDER)),
  'on-exertion': sign('Hurrying or climbing brings it on, even if I keep this part still', 'comes on when I hurry', 'Exertional pain', 'hurrying or climbing brings it on', within(HEART_ZONE, HEAD_AND_NECK)),
  'waves-to-groin': sign('It comes in strong waves, from my side towards my groin', 'moves in waves to my groin', 'Colicky loin-to-groin pain', 'it comes in waves towards your groin', within(FLANK_ZONE)),
  'walking-cramp': sign('It starts after the same distance on each walk, and stops when I rest', 'starts at the same point in a walk', 'Claudication', 'it starts after the same distance on each walk', within(WALKING_MUSCLES)),
  'getting-worse': sign('It is clearly getting worse', 'is getting worse', 'Progressive pain', 'it is getting worse', anywhere),

  swollen: sign('It is swollen', 'swollen', 'Swelling', 'the area is swollen', within(LIMB, HEAD_AND_NECK)),
  'hot-or-red': sign('It is hot to touch, or red', 'hot or red', 'Heat or redness', 'the area is hot or red', anywhere),
  'cold-or-pale': sign('This limb has turned cold, pale or blue', 'cold or pale', 'Cold, pale or blue limb', 'the limb has turned cold, pale or blue', within(LIMB)),
  rash: sign('There is a new rash or blisters', 'a rash', 'Rash or blisters', 'there is a new rash', anywhere),
  lump: sign('There is a lump, or a change in shape', 'a lump', 'Lump or change in shape', 'there is a lump or a change in shape', anywhere),
  wound: sign('There is a wound or sore that leaks or will not heal', 'an open sore', 'Leaking or non-healing wound', 'there is a wound that leaks or will not heal', (pain, answers) => answers['recent-surgery'] === true || (answers.diabetes === true && within(FOOT)(pain, answers))),

  'locks-or-gives-way': sign('It locks or gives way', 'locks or gives way', 'Locking or giving way', 'the joint locks or gives way', within(LIMB)),
  'morning-stiffness': sign('It is stiff for over 30 minutes each morning', 'is stiff for a long time each morning', 'Morning stiffness over 30 minutes', 'the area is stiff for over 30 minutes each morning', within(LIMB, SPINE_OR_BUTTOCK)),
  'jaw-locked': sign('My jaw is stuck open or shut', 'locks my jaw', 'Locked jaw', 'your jaw is stuck open or shut', within(HEAD_AND_NECK)),
  'worse-over-days': sign('It has got worse quickly, over hours or days', 'quickly worse', 'Progression over hours or days', 'it has got worse over hours or days', anywhere),
  'unchanged-by-movement': sign('No position, movement or pressing changes it', 'nothing changes it', 'Non-mechanical pain', 'no position, movement or pressing changes it', anywhere),
  'with-meals': sign('It comes on after meals', 'after meals', 'Postprandial pain', 'it comes on after meals', anywhere),
  'lost-power': sign('All at once I lost the power to push off, straighten or lift it', 'lost power', 'Abrupt loss of active movement', 'you cannot push off, straighten or lift as before', anywhere),
  'more-training': sign('It began after more or harder training', 'more training', 'Onset after increased training load', 'it began after more training', anywhere),
  'hurts-each-step': sign('It hurts with every step, so that I limp', 'pain with every step', 'Pain on each step', 'it hurts with every step', anywhere),
  'agony-on-stretch': sign('It is agony when my fingers or toes are gently straightened', 'agony in moving fingers or toes', 'Severe pain on passive stretch', 'it is agony to have your fingers or toes straightened', anywhere),
  'skin-broken': sign('The skin there was pierced in the last month, as by a cut, bite or needle', 'a cut, bite or injection', 'Recent penetrating wound or injection', 'the skin there was recently pierced', anywhere),
  'big-bruise': sign('There is a bruise bigger than my hand', 'a big bruise', 'Extensive bruising', 'there is a big bruise', anywhere),
  'usual-attack': sign('This is just like the migraines that I have had for years', 'my usual migraine', 'Typical of established migraine', 'it is just like your usual migraines', anywhere),
  'new-or-worse': sign('This is new, or clearly worse, in the last two weeks', 'new or worse', 'New or worse within two weeks', 'this is new or clearly worse in the last two weeks', (pain) => pain.durationWeeks > NEW_WEEKS),

  'faint-or-confused': sign('I feel faint or newly confused, or I have just fainted', 'fainting, new confusion', 'Syncope, presyncope or new confusion', 'you feel faint or confused', anywhere),
  breathless: sign('I am newly short of breath, or coughing blood', 'new shortness of breath', 'New dyspnoea or haemoptysis', 'you are newly short of breath or coughing blood', anywhere),
  'chest-pressure': sign('My chest feels tight, heavy or crushed', 'a tight, heavy chest', 'Chest pressure', 'your chest feels tight, heavy or crushed', within(HEART_ZONE, BACK, VEIN_ZONE)),
  'sweaty-or-sick': sign('I am in a cold sweat, or feel like vomiting', 'a cold sweat or feeling sick', 'Sweating, nausea or vomiting', 'you are in a cold sweat or feel sick', within(HEART_ZONE, FLANK_ZONE, BACK, HEAD_AND_NECK)),

  'stroke-signs': sign('Suddenly my face droops, one side is weak, or it is hard to speak or swallow', 'slurred speech', 'Facial droop, dysarthria, dysphagia or hemiparesis', 'you have a drooping face, slurred speech, trouble swallowing or a weak side', either(nerves, within(HEART_ZONE))),
  'limb-weakness': sign('An arm, hand, leg or foot is newly weak, or getting weaker', 'new weakness', 'New or progressive limb weakness', 'a limb is newly weak or getting weaker', nerves),
  unsteady: sign('I am newly unsteady on my feet, or my hands have become clumsy', 'new unsteadiness', 'New gait disturbance or clumsiness', 'you are newly unsteady or clumsy', nerves),
  'saddle-numbness': sign('I am newly numb between my legs, around my bottom or during sex', 'numbness between my legs', 'Saddle anaesthesia or sexual dysfunction', 'you are numb between your legs or around your bottom', either(lowNerves, (pain) => pain.regionCode === 'groin')),
  'both-legs': sign('New shooting pain, tingling or weakness down both legs', 'new pain or tingling down both legs', 'New bilateral leg symptoms', 'you have new pain, tingling or weakness down both legs', lowNerves),

  'vision-change': sign('My sight is newly blurred, double or partly gone', 'a change in my sight', 'New visual disturbance', 'your sight has changed', temples),
  'sight-loss': sign('I have lost some sight, or have a red, painful eye or a drooping eyelid', 'loss of sight', 'Visual loss, red eye or ptosis', 'you have lost some sight, or have a red eye or a drooping eyelid', temples),
  'stiff-neck-or-light': sign('I feel ill, and cannot bend my neck forward or bear bright light', 'a rigid neck or light hurting my eyes', 'Neck rigidity or photophobia', 'you feel ill and cannot bend your neck or bear bright light', within(HEAD_AND_NECK)),
  'tender-scalp': sign('My temples or scalp are newly sore to touch', 'a sore scalp', 'Scalp tenderness', 'your temples or scalp are sore to touch', temples),

  'urine-pain-or-blood': sign('It hurts to pee, or there is blood in my pee', 'pain or blood when I pee', 'Dysuria or haematuria', 'you have pain or blood when you pee', within(FLANK_ZONE)),
  'belly-pulse': sign('I can feel a strong pulse or throbbing lump in my belly', 'throbbing in my belly', 'Abdominal pulsation', 'you can feel a strong pulse in your belly', (pain, answers) => within(FLANK_ZONE)(pain, answers) && (answers.age ?? 0) >= 55),

  'dark-urine': sign('My pee has turned dark, like cola', 'dark pee', 'Dark urine', 'your pee has turned dark', anywhere),
  'black-stools': sign('I have passed black, sticky poo or vomited blood', 'black poo', 'Melaena or haematemesis', 'you have passed black poo or vomited blood', anywhere),
  'testicle-pain': sign('A testicle is newly painful or swollen', 'a sore testicle', 'Testicular pain or swelling', 'a testicle is painful or swollen', anywhere),
  'run-down': sign('I have felt ill since it began: off my food, or drenched in sweat at night', 'ill and off my food', 'Malaise, anorexia or night sweats', 'you have felt ill since the pain began', anywhere),
  'lasting-cough': sign('I have had a new cough or hoarse voice for three weeks or more', 'a lasting cough', 'Persistent cough or hoarseness', 'you have a lasting cough or hoarse voice', anywhere),
  'jaw-tires': sign('My jaw aches more and more as I chew, and eases when I stop', 'a jaw that tires', 'Jaw claudication', 'your jaw aches more and more as you chew', anywhere),
  'hard-to-swallow': sign('It has become hard to swallow', 'trouble swallowing', 'Dysphagia or odynophagia', 'it has become hard to swallow', anywhere),

  'bleeding-or-fluid': sign('I am bleeding, or leaking fluid, from my vagina', 'bleeding, leaking fluid', 'Vaginal bleeding or fluid loss in pregnancy', 'you are bleeding or leaking fluid', pregnant),
  'heavy-bleeding': sign('I am bleeding heavily, enough to soak a pad in an hour', 'heavy bleeding', 'Heavy vaginal bleeding', 'you are bleeding heavily', aroundBirth),
  contractions: sign('I have regular cramps or tightenings', 'regular tightenings', 'Regular contractions', 'you have regular cramps or tightenings', pregnant),
};
