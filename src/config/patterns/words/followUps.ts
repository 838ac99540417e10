import type { FollowUpId } from '@/types/pattern';

const words = (question: string, said: string) => ({ question, said });

/** `said` is what a yes adds to "Why it fits". */
// prettier-ignore
export const FOLLOW_UP_WORDS: Record<FollowUpId, { question: string; said: string }> = {
  'sick-or-light': words('When it is bad, do you feel sick, or does light bother you?', 'you feel sick with it, or light bothers you'),
  'stops-activity': words('Does it come in attacks that make you stop and lie down?', 'its attacks make you lie down'),
  'tight-band': words('Does it press, like a tight band around your head?', 'it presses like a tight band'),
  'neck-sets-off': words('Does moving your neck, or holding it in one position, set it off?', 'your neck sets it off'),
  'jaw-clicks': words('Does your jaw click or hurt when you open it wide?', 'your jaw clicks or hurts when you open wide'),
  clenches: words('Do you clench or grind your teeth?', 'you clench or grind your teeth'),

  'head-jolted': words('Did it start after your head was jolted, as in a crash?', 'it began after your head was jolted'),
  'head-stuck': words('Did it come on within hours, with your head stuck to one side?', 'your head got stuck to one side'),
  'hard-to-turn': words('Is it hard or painful to turn your head?', 'it is hard to turn your head'),
  'neck-sends-down-arm': words('Does moving your neck send pain or tingling down your arm?', 'moving your neck sends it down your arm'),
  'rises-to-head': words('Does it spread up into a headache on one side?', 'it spreads up into a headache'),
  'tight-muscle': words('Is the muscle between your neck and shoulder tight and sore to press?', 'the muscle is tight and sore to press'),

  'hurts-to-raise': words('Does it hurt to raise your arm, though it goes right up with help?', 'raising your arm hurts, but it goes up with help'),
  'shoulder-blocked': words('Is your shoulder too stiff to go right up or turn out, even with help?', 'your shoulder stays stiff even with help'),
  'collarbone-tip': words('Is the sorest spot on top of your shoulder, where the collarbone ends?', 'it is sorest where the collarbone ends'),
  'shoulder-slips': words('Does your shoulder slip out, or feel as if it is about to?', 'your shoulder slips, or feels about to'),

  'outer-elbow-point': words('Is the bony point on the outside of your elbow sore to press?', 'the outer point of your elbow is sore to press'),
  'inner-elbow-point': words('Is the bony point on the inside of your elbow sore to press?', 'the inner point of your elbow is sore to press'),
  'little-finger': words('Do your little and ring fingers tingle or go numb, more than the others?', 'your little and ring fingers tingle'),
  'thumb-side-fingers': words('Do your thumb and the next two fingers tingle or go numb?', 'your thumb and the next fingers tingle'),
  'shaking-helps': words('Does shaking your hand ease it?', 'shaking your hand eases it'),
  'thumb-side-wrist': words('Does moving your thumb hurt along the thumb side of your wrist?', 'moving your thumb hurts the side of your wrist'),
  'thumb-base': words('Does turning a key or opening a jar hurt the joint at the base of your thumb?', 'keys and jars hurt the base of your thumb'),
  'knobbly-fingers': words('Have your finger joints grown hard, bony bumps?', 'your finger joints have bony bumps'),
  'finger-catches': words('Does a finger or thumb catch when bent, then click straight?', 'a finger or thumb catches, then clicks straight'),

  'sore-to-press': words('Can you bring on the same pain by pressing on the spot?', 'pressing on the spot brings it on'),
  'back-hurts-too': words('Does your lower back hurt too?', 'your lower back hurts too'),
  'leg-worse': words('Do you have leg pain that is worse than the pain in your back?', 'your leg hurts more than your back'),
  'below-knee': words('Does the pain run from your back or buttock to below your knee?', 'it runs to below your knee'),
  'eased-leaning-forward': words('Do your legs ache as you walk, then ease when you sit or lean forward?', 'your legs ease when you sit or lean forward'),
  'pelvis-dimple': words('Is the sorest spot by one of the two dimples just above your buttocks?', 'it is sorest by a dimple of your pelvis'),
  'one-leg-or-bed': words('Is it worse when you stand on one leg, or turn over in bed?', 'it is worse on one leg, or turning in bed'),
  'tip-of-spine': words('Is it right at the tip of your spine, between your buttocks?', 'it is right at the tip of your spine'),
  'better-with-exercise': words('Is your back better after exercise, and stiffer after rest?', 'exercise helps it, and rest does not'),
  'wakes-before-dawn': words('Does it wake you in the second half of the night?', 'it wakes you in the second half of the night'),

  'socks-hard': words('Has your hip grown stiff, so that socks are hard to put on?', 'your hip is stiff when you put on socks'),
  'outer-hip-point': words('Is the bony point on the outside of your hip sore to press or lie on?', 'the outer point of your hip is sore'),
  'mid-buttock': words('Is the sorest spot deep in the middle of your buttock?', 'it is sorest in the middle of your buttock'),
  'sitting-bone': words('Is the sorest spot right on the bone that you sit on?', 'it is sorest on your sitting bone'),
  'hip-pinches': words('Does it pinch deep in your groin when you pull your knee to your chest?', 'it pinches when your knee comes up'),
  'squeeze-hurts': words('Does it hurt to squeeze your knees together?', 'it hurts to squeeze your knees together'),
  'numb-patch': words('Is there a patch of burning or numb skin on the outside of your thigh?', 'a patch of skin on your thigh burns or is numb'),

  'stiff-after-rest': words('Is it stiff after rest, then looser within half an hour?', 'it is stiff for a short time after rest'),
  'around-kneecap': words('Is it an ache around or behind your kneecap, rather than in one spot?', 'it aches around or behind your kneecap'),
  'aches-when-bent': words('Does it ache when you sit for long with your knee bent?', 'it aches when you sit for long'),
  'below-kneecap': words('Is the sorest spot just below the tip of your kneecap?', 'it is sorest just below your kneecap'),
  'part-way-into-run': words('Does it start part-way into a run or ride, and settle once you stop?', 'it starts part-way into a run or ride'),
  'knee-catches': words('Does your knee catch or click painfully when you twist or squat?', 'your knee catches when you twist or squat'),
  'forced-sideways': words('Did it start when your knee was knocked or forced sideways?', 'your knee was forced sideways'),
  'lump-behind-knee': words('Is there a soft bulge or fullness behind your knee?', 'there is a bulge behind your knee'),

  'along-shin': words('Is it sore along the inner edge of your shin bone, rather than in one spot?', 'it is sore along the edge of your shin bone'),
  'tendon-pinch': words('Is the cord at the back of your heel sore to pinch?', 'the cord behind your heel is sore to pinch'),
  'ankle-rolled': words('Did you roll or twist your ankle in the last two months?', 'you rolled your ankle lately'),
  'keeps-giving-way': words('Does your ankle keep turning over or giving way?', 'your ankle keeps giving way'),
  'inner-ankle': words('Is it sorest just behind or below your inner ankle bone?', 'it is sorest by your inner ankle bone'),
  'arch-dropped': words('Is the arch of that foot flat, or getting flatter?', 'your arch is flat, or getting flatter'),
  'under-heel': words('Is the sorest spot under your heel?', 'it is sorest under your heel'),
  'first-steps-worst': words('Is it worst with your first steps of the day?', 'it is worst with your first steps'),
  'ball-of-foot': words('Is it in the ball of your foot, just behind the smaller toes?', 'it is in the ball of your foot'),
  'big-toe-joint': words('Is it in the joint at the base of your big toe?', 'it is at the base of your big toe'),

  'one-moment': words('Did it start at one moment, with a pull, twist, knock or fall?', 'it began at one moment'),
  tingles: words('Does any tingling or numbness come with it?', 'tingling or numbness comes with it'),
  'fades-on-days-off': words('Does it build up during one task, such as desk work, and fade on days off?', 'it builds with one task, and fades on days off'),
  'day-after-exercise': words('Did it come on a day or two after new or harder exercise?', 'it came a day or two after exercise'),
  'hurts-all-over': words('Do you hurt on both sides of your body, above and below the waist?', 'you hurt all over'),
  'wakes-unrefreshed': words('Do you wake up tired on most days, however long you sleep?', 'you wake up tired on most days'),
};
