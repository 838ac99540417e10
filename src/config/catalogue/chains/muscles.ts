import type { Muscle } from '@/types/chain';

// prettier-ignore
const NAMES = {
  jaw: ['Jaw muscles', 'Masseter and temporalis'],
  deepNeck: ['Deep front of the neck', 'Longus colli and longus capitis'],
  sideNeck: ['Neck straps', 'Sternocleidomastoid'],
  backNeck: ['Back of the neck', 'Suboccipitals and semispinalis'],
  neckTurners: ['Neck turners', 'Splenius capitis and cervicis'],
  trapezius: ['Neck and shoulder muscle', 'Trapezius'],
  rhomboids: ['Between the shoulder blades', 'Rhomboids'],
  cuff: ['Shoulder steadiers', 'Rotator cuff'],
  deltoid: ['Shoulder cap', 'Deltoid'],
  triceps: ['Back of the upper arm', 'Triceps brachii'],
  biceps: ['Front of the upper arm', 'Biceps brachii'],
  forearmTop: ['Top of the forearm', 'Wrist and finger extensors'],
  forearmUnder: ['Underside of the forearm', 'Wrist and finger flexors'],
  palm: ['Palm and thumb', 'Thenar and hypothenar muscles'],
  chest: ['Chest muscle', 'Pectoralis major'],
  serratus: ['Side of the chest', 'Serratus anterior'],
  ribs: ['Between the ribs', 'Intercostals'],
  diaphragm: ['Breathing muscle', 'Diaphragm'],
  belly: ['Front of the belly', 'Rectus abdominis'],
  waist: ['Side of the waist', 'External oblique'],
  lowWaist: ['Lower waist', 'Internal oblique'],
  deepBelly: ['Deep belly muscle', 'Transversus abdominis'],
  pelvicFloor: ['Pelvic floor', 'Levator ani'],
  spine: ['Long back muscles', 'Erector spinae'],
  deepSpine: ['Small muscles of the spine', 'Multifidus'],
  broadBack: ['Broad back muscle', 'Latissimus dorsi'],
  buttock: ['Large buttock muscle', 'Gluteus maximus'],
  sideHip: ['Side of the hip', 'Gluteus medius'],
  outerBand: ['Outer thigh band', 'Tensor fasciae latae and iliotibial tract'],
  outerThigh: ['Outer thigh muscle', 'Vastus lateralis'],
  frontThigh: ['Front of the thigh', 'Quadriceps'],
  innerThigh: ['Inner thigh', 'Adductors'],
  hamstrings: ['Back of the thigh', 'Hamstrings'],
  shin: ['Shin muscle', 'Tibialis anterior'],
  outerShin: ['Outer shin', 'Fibularis longus and brevis'],
  calf: ['Calf', 'Gastrocnemius and Achilles tendon'],
  toeLifters: ['Top of the foot', 'Toe extensors'],
  sole: ['Sole of the foot', 'Plantar fascia and short toe flexors'],
} as const;

type MuscleKey = keyof typeof NAMES;

export const muscles = (...keys: MuscleKey[]): Muscle[] =>
  keys.map((key) => ({ key, name: NAMES[key][0], clinical: NAMES[key][1] }));
