import { link } from './link';

// The chest and belly are not linked to the arm, jaw or back. Those pairs can come from the
// heart or another organ, and a muscle explanation would falsely reassure.
// prettier-ignore
export const TRUNK_LINKS = [
  link('chest', 'ribs', 'anatomical', 'The ribs join the breastbone and move with every breath, so a strain may be felt in both places.'),
  link('upper-back', 'ribs', 'anatomical', 'The ribs hinge on the spine, so a stiff upper back may be felt round the side.'),
  link('upper-back', 'mid-back', 'anatomical', 'The same long muscles run through the upper and middle back, so they may stiffen together.'),
  link('upper-back', 'lower-back', 'weak', 'If the upper back turns less, the lower back may have to turn more.'),
  link('shoulder-blade', 'mid-back', 'anatomical', 'Muscles from the middle back draw the shoulder blade down, so they may ache together.'),
  link('shoulder-blade', 'ribs', 'anatomical', 'The shoulder blade slides over the ribs and is tied to them by muscle, so reaching may be felt in both.'),
  link('mid-back', 'ribs', 'anatomical', 'Each rib has small joints with the spine. A stiff middle back may be felt along a rib.'),
  link('mid-back', 'lower-back', 'anatomical', 'The same long muscles hold up the middle and lower back. When one part is sore, the other may tense to guard it.'),
  link('ribs', 'lower-back', 'anatomical', 'A deep muscle joins the lowest rib to the lower back, so bending sideways may be felt in both.'),
  link('shoulder', 'lower-back', 'anatomical', 'A broad muscle runs from the lower back to the arm, so reaching may pull on both.', 'any'),
  link('shoulder-blade', 'buttock', 'anatomical', 'A sling of muscle crosses the back from each shoulder blade to the other buttock. Strain may be shared along it.', 'any'),
  link('lower-back', 'sacrum', 'anatomical', 'The lower back rests on the back of the pelvis. They share their load, so they may hurt together.'),
  link('lower-back', 'tailbone', 'weak', 'Sitting to one side to spare the tailbone may strain the lower back.'),
  link('lower-back', 'buttock', 'good', 'Pain from the lower back may spread into the buttock, through the muscles and nerves that they share.'),
  link('lower-back', 'hip', 'moderate', 'Many people with back pain have stiff hips. When the hip moves less, the back may have to move more.'),
  link('lower-back', 'groin', 'anatomical', 'A deep muscle runs from the lower back to the groin, so strain may be felt at both ends.'),
  link('lower-back', 'thigh-front', 'good', 'The nerves of the thigh start in the lower back, so a sensitive back may be felt down the front of it.'),
  link('lower-back', 'thigh-back', 'good', 'A large nerve runs from the lower back down the back of the thigh. A sensitive back may be felt along it.'),
  link('lower-back', 'knee-front', 'weak', 'A sore knee changes how you bend and walk, which may leave the back more to do.', 'any'),
  link('lower-back', 'knee-back', 'weak', 'A nerve from the lower back passes behind the knee, so the two pains may be connected.'),
  link('lower-back', 'shin', 'good', 'Nerves from the lower back reach the shin, so a sensitive back may be felt there.'),
  link('lower-back', 'calf', 'good', 'Nerves from the lower back run down the leg, so a sensitive back may be felt in the calf.'),
  link('lower-back', 'heel', 'weak', 'Nerves and a line of muscle run from the lower back to the heel, so the two pains may be connected.'),
  link('lower-back', 'foot', 'good', 'The nerves of the foot start in the lower back, so a sensitive back may be felt as pain or tingling in the toes.'),
  link('sacrum', 'tailbone', 'anatomical', 'The tailbone is joined to the back of the pelvis, so long sitting may make both sore.'),
  link('sacrum', 'buttock', 'anatomical', 'The buttock muscles fasten to the back of the pelvis, so pain may spread from one to the other.'),
  link('sacrum', 'hip', 'anatomical', 'Each step passes load from the hip to the back of the pelvis. If one is stiff, the other may take more.'),
  link('sacrum', 'groin', 'anatomical', 'The pelvis is a ring, so strain at the back may also be felt at the front.', 'any'),
  link('sacrum', 'thigh-back', 'anatomical', 'Strong bands join the back of the pelvis to the thigh muscles, so bending may pull on both.'),
  link('tailbone', 'buttock', 'anatomical', 'Part of the buttock muscle fastens to the tailbone, so sitting and getting up may hurt in both places.'),
];
