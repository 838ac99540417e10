import type { MuscleChain } from '@/types/chain';

import { muscles } from './muscles';

// The counts of joins are from a 2016 review of dissection studies by Wilke and others.
const ALL_JOINS = 'Anatomy studies have found each of the joins that were looked for.';
const NOT_REVIEWED =
  'These muscles work together. Treating them as one chain is a way to plan exercise, not a proven fact.';

// prettier-ignore
export const CHAINS: MuscleChain[] = [
  {
    id: 'back-line', diagramKey: 'back-line',
    name: 'Back chain', clinicalName: 'Superficial back line',
    job: 'It holds you upright, and controls you as you bend forward.',
    muscles: muscles('backNeck', 'spine', 'hamstrings', 'calf', 'sole'),
    evidence: { strength: 'good', note: ALL_JOINS },
  },
  {
    id: 'front-line', diagramKey: 'front-line',
    name: 'Front chain', clinicalName: 'Superficial front line',
    job: 'It lifts your legs and feet, and gets you out of a chair or up the stairs.',
    muscles: muscles('sideNeck', 'belly', 'frontThigh', 'shin', 'toeLifters'),
    evidence: { strength: 'model', note: 'Anatomy studies have not found these muscles to be joined. The chain is only a way to plan exercise.' },
  },
  {
    id: 'side-line', diagramKey: 'side-line',
    name: 'Side chain', clinicalName: 'Lateral line',
    job: 'It keeps your hips level and your ankle steady each time you stand on one leg.',
    muscles: muscles('sideNeck', 'ribs', 'lowWaist', 'sideHip', 'outerBand', 'outerShin'),
    evidence: { strength: 'partial', note: 'Anatomy studies have found 2 of its 5 joins.' },
  },
  {
    id: 'spiral', diagramKey: 'spiral',
    name: 'Turning chain', clinicalName: 'Spiral line',
    job: 'It winds round your body to turn you, and helps your knee to follow your foot.',
    muscles: muscles('neckTurners', 'rhomboids', 'serratus', 'waist', 'lowWaist', 'outerBand', 'shin'),
    evidence: { strength: 'partial', note: 'Anatomy studies have found 5 of its 9 joins.' },
  },
  {
    id: 'back-diagonal', diagramKey: 'back-diagonal',
    name: 'Back cross', clinicalName: 'Back functional line',
    job: 'It links each shoulder to the opposite hip, and drives you as you walk and lift.',
    muscles: muscles('broadBack', 'buttock', 'outerThigh'),
    evidence: { strength: 'good', note: ALL_JOINS },
  },
  {
    id: 'front-diagonal', diagramKey: 'front-diagonal',
    name: 'Front cross', clinicalName: 'Front functional line',
    job: 'It links each shoulder to the opposite thigh, for reaching across, throwing and kicking.',
    muscles: muscles('chest', 'belly', 'innerThigh'),
    evidence: { strength: 'good', note: ALL_JOINS },
  },
  {
    id: 'deep-core', diagramKey: 'deep-core',
    name: 'Deep support', clinicalName: 'Deep front line and local stabilisers',
    job: 'It steadies your neck, spine and pelvis from the inside, and works with your breath.',
    muscles: muscles('jaw', 'deepNeck', 'diaphragm', 'deepBelly', 'pelvicFloor', 'innerThigh', 'deepSpine'),
    evidence: { strength: 'model', note: NOT_REVIEWED },
  },
  {
    id: 'arm-front', diagramKey: 'arm-front',
    name: 'Front arm chain', clinicalName: 'Front arm lines',
    job: 'It pushes, carries and grips.',
    muscles: muscles('chest', 'biceps', 'forearmUnder', 'palm'),
    evidence: { strength: 'model', note: NOT_REVIEWED },
  },
  {
    id: 'arm-back', diagramKey: 'arm-back',
    name: 'Back arm chain', clinicalName: 'Back arm lines',
    job: 'It steadies your shoulder blade, lifts your arm and holds your wrist up.',
    muscles: muscles('trapezius', 'cuff', 'deltoid', 'triceps', 'forearmTop'),
    evidence: { strength: 'model', note: NOT_REVIEWED },
  },
];
