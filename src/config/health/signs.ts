import type { SignId } from '@/types/sign';

interface Sign {
  label: string;
  /** Its part of a group's hint. */
  short: string;
  clinical: string;
  /** Follows "You said that". */
  said: string;
  /** The sign that this one says more about. */
  detailOf?: SignId;
}

/** A pain up to this old counts as new without asking. */
export const NEW_WEEKS = 2;

const sign = (
  label: string,
  short: string,
  clinical: string,
  said: string,
  detailOf?: SignId
): Sign => ({ label, short, clinical, said, detailOf });

// prettier-ignore
export const SIGNS: Record<SignId, Sign> = {
  'after-injury': sign('It followed a fall, blow, twist or other injury', 'an injury', 'Onset after injury', 'it followed an injury'),
  deformed: sign('It looks bent or out of place', 'looks out of place', 'Deformity', 'the area looks bent or out of place', 'after-injury'),
  'cannot-use': sign('I cannot move it, or put any weight on it', 'no use of it', 'Unable to move or bear weight', 'you cannot move the area or put weight on it'),
  snap: sign('I heard or felt a snap, pop or crack', 'a snap', 'Snap or crack at injury', 'you heard or felt a snap', 'after-injury'),
  'blackout-or-vomiting': sign('I blacked out, or have been sick since', 'a blackout', 'Loss of consciousness or vomiting after injury', 'you blacked out or have been sick since', 'after-injury'),
  'hard-impact': sign('It was a fast crash, a dive or a fall from over a metre', 'a hard impact', 'Dangerous mechanism of injury', 'the injury was a fast crash or a fall from a height', 'after-injury'),
  'bone-tender': sign('One spot on the bone is very sore to press', 'a sore bone', 'Focal bony tenderness', 'one spot on the bone is very sore to press'),

  'sudden-severe': sign('It struck out of the blue as sudden agony, in the last two weeks', 'sudden agony', 'Abrupt, severe onset', 'it struck suddenly and was severe at once'),
  'on-exertion': sign('Hurrying or climbing brings it on, even if I keep this part still', 'set off by hurrying', 'Exertional pain', 'hurrying or climbing brings it on'),
  'waves-to-groin': sign('It comes in strong waves, from my side towards my groin', 'coming in waves', 'Colicky loin-to-groin pain', 'it comes in waves towards your groin'),
  'walking-cramp': sign('It starts after the same distance on each walk, and stops when I rest', 'at the same point in each walk', 'Claudication', 'it starts after the same distance on each walk'),
  'getting-worse': sign('It is clearly getting worse', 'steadily worse', 'Progressive pain', 'it is getting worse'),

  swollen: sign('It is swollen', 'swelling', 'Swelling', 'the area is swollen'),
  'hot-or-red': sign('It is hot to touch, or red', 'heat', 'Heat or redness', 'the area is hot or red'),
  'cold-or-pale': sign('This limb has turned cold, pale or blue', 'coldness', 'Cold, pale or blue limb', 'the limb has turned cold, pale or blue'),
  rash: sign('There is a new rash or blisters', 'a rash', 'Rash or blisters', 'there is a new rash'),
  lump: sign('There is a lump, or a change in shape', 'a lump', 'Lump or change in shape', 'there is a lump or a change in shape'),
  wound: sign('There is a wound or sore that leaks or will not heal', 'an open sore', 'Leaking or non-healing wound', 'there is a wound that leaks or will not heal'),

  'locks-or-gives-way': sign('It locks or gives way', 'locking, giving way', 'Locking or giving way', 'the joint locks or gives way'),
  'morning-stiffness': sign('It is stiff for over 30 minutes each morning', 'long morning stiffness', 'Morning stiffness over 30 minutes', 'the area is stiff for over 30 minutes each morning'),
  'jaw-locked': sign('My jaw is stuck open or shut', 'a stuck jaw', 'Locked jaw', 'your jaw is stuck open or shut'),
  'worse-over-days': sign('It has got worse quickly, over hours or days', 'quickly worse', 'Progression over hours or days', 'it has got worse over hours or days', 'getting-worse'),
  'unchanged-by-movement': sign('No position, movement or pressing changes it', 'the same in any position', 'Non-mechanical pain', 'no position, movement or pressing changes it'),
  'with-meals': sign('It comes on after meals', 'set off by meals', 'Postprandial pain', 'it comes on after meals'),
  'lost-power': sign('All at once I lost the power to push off, straighten or lift it', 'lost power', 'Abrupt loss of active movement', 'you cannot push off, straighten or lift as before'),
  'more-training': sign('It began after more or harder training', 'more training', 'Onset after increased training load', 'it began after more training'),
  'hurts-each-step': sign('It hurts with every step, so that I limp', 'with every step', 'Pain on each step', 'it hurts with every step'),
  'agony-on-stretch': sign('It is agony when my fingers or toes are gently straightened', 'agony on stretching', 'Severe pain on passive stretch', 'it is agony to have your fingers or toes straightened'),
  'skin-broken': sign('The skin there was pierced in the last month, as by a cut, bite or needle', 'a cut, a bite', 'Recent penetrating wound or injection', 'the skin there was recently pierced'),
  'big-bruise': sign('There is a bruise bigger than my hand', 'a big bruise', 'Extensive bruising', 'there is a big bruise'),
  'usual-attack': sign('This is just like the migraines that I have had for years', 'my usual migraine', 'Typical of established migraine', 'it is just like your usual migraines'),
  'new-or-worse': sign('This is new, or clearly worse, in the last two weeks', 'new or worse', 'New or worse within two weeks', 'this is new or clearly worse in the last two weeks'),

  'faint-or-confused': sign('I feel faint or newly confused, or I have just fainted', 'faint, confused', 'Syncope, presyncope or new confusion', 'you feel faint or confused'),
  breathless: sign('I am newly short of breath, or coughing blood', 'short of breath', 'New dyspnoea or haemoptysis', 'you are newly short of breath or coughing blood'),
  'chest-pressure': sign('My chest feels tight, heavy or crushed', 'a tight chest', 'Chest pressure', 'your chest feels tight, heavy or crushed'),
  'sweaty-or-sick': sign('I am in a cold sweat, or feel like vomiting', 'clammy, sick', 'Sweating, nausea or vomiting', 'you are in a cold sweat or feel sick'),

  'stroke-signs': sign('Suddenly my face droops, one side is weak, or it is hard to speak or swallow', 'a drooping face, slurred speech', 'Facial droop, dysarthria, dysphagia or hemiparesis', 'you have a drooping face, slurred speech, trouble swallowing or a weak side'),
  'limb-weakness': sign('An arm, hand, leg or foot is newly weak, and not just because it hurts', 'a weak limb', 'New or progressive limb weakness', 'a limb is newly weak or getting weaker'),
  unsteady: sign('I am newly unsteady or clumsy', 'poor balance', 'New gait disturbance or clumsiness', 'you are newly unsteady or clumsy'),
  'saddle-numbness': sign('I am newly numb between my legs, around my bottom or during sex', 'numbness between my legs', 'Saddle anaesthesia or sexual dysfunction', 'you are numb between your legs or around your bottom'),
  'both-legs': sign('New shooting pain, tingling or weakness down both legs', 'symptoms in both legs', 'New bilateral leg symptoms', 'you have new pain, tingling or weakness down both legs'),

  'vision-change': sign('My sight has turned blurred, double or patchy', 'changed sight', 'New visual disturbance', 'your sight has changed'),
  'sight-loss': sign('I have lost some sight, or one eye is red or drooping', 'loss of sight', 'Visual loss, red eye or ptosis', 'you have lost some sight, or have a red eye or a drooping eyelid', 'vision-change'),
  'stiff-neck-or-light': sign('I feel ill, and cannot bend my neck forward or bear bright light', 'a rigid neck, light hurting', 'Neck rigidity or photophobia', 'you feel ill and cannot bend your neck or bear bright light'),
  'tender-scalp': sign('My temples or scalp are newly sore to touch', 'a sore scalp', 'Scalp tenderness', 'your temples or scalp are sore to touch'),

  'urine-pain-or-blood': sign('It hurts to pee, or there is blood in my pee', 'painful or bloody pee', 'Dysuria or haematuria', 'you have pain or blood when you pee'),
  'belly-pulse': sign('I can feel a strong pulse or throbbing lump in my belly', 'a throbbing belly', 'Abdominal pulsation', 'you can feel a strong pulse in your belly'),

  'dark-urine': sign('My pee has turned dark, like cola', 'dark pee', 'Dark urine', 'your pee has turned dark'),
  'black-stools': sign('I have passed black, sticky poo or vomited blood', 'black poo', 'Melaena or haematemesis', 'you have passed black poo or vomited blood'),
  'testicle-pain': sign('A testicle is newly painful or swollen', 'a sore testicle', 'Testicular pain or swelling', 'a testicle is painful or swollen'),
  'run-down': sign('I have felt ill since it began: off my food, or drenched in sweat at night', 'off my food', 'Malaise, anorexia or night sweats', 'you have felt ill since the pain began'),
  'lasting-cough': sign('I have had a new cough or hoarse voice for three weeks or more', 'a lasting cough', 'Persistent cough or hoarseness', 'you have a lasting cough or hoarse voice'),
  'jaw-tires': sign('My jaw aches more and more as I chew, and eases when I stop', 'a jaw that tires', 'Jaw claudication', 'your jaw aches more and more as you chew'),
  'hard-to-swallow': sign('It has become hard to swallow', 'trouble swallowing', 'Dysphagia or odynophagia', 'it has become hard to swallow'),

  'bleeding-or-fluid': sign('I am bleeding, or leaking fluid, from my vagina', 'bleeding, leaking fluid', 'Vaginal bleeding or fluid loss in pregnancy', 'you are bleeding or leaking fluid'),
  'heavy-bleeding': sign('I am bleeding heavily, enough to soak a pad in an hour', 'heavy bleeding', 'Heavy vaginal bleeding', 'you are bleeding heavily'),
  contractions: sign('I have regular cramps or tightenings', 'regular tightenings', 'Regular contractions', 'you have regular cramps or tightenings'),
};
