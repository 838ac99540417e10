import {
  SPINE_OR_BUTTOCK,
  HEAD,
  HEAD_AND_NECK,
  HEART_ZONE,
  LEG,
  LIMB,
  TRUNK,
  type Zone,
} from '@/config/health/zones';
import type { Place } from '@/types/region';
import { listOf } from '@/utils/text';

/** Asked of everyone, or of those with a pain in one of the zones. */
const GRAVEST: [words: string, ...zones: Zone[]][] = [
  ['weakness'],
  ['numbness'],
  ['trouble peeing', SPINE_OR_BUTTOCK],
  ['slurred speech', HEAD_AND_NECK],
  ['sight loss', HEAD],
  ['sudden severe headache', HEAD],
  ['chest pressure', HEART_ZONE],
  ['breathlessness', TRUNK, LEG],
  ['vomiting or bleeding', TRUNK],
  ['hot swelling', LIMB],
  ['fever'],
];

/** The one question that comes with a score. A yes leads to the full check-in. */
export function safetyQuestion(pains: readonly Place[]) {
  const hurts = ({ regions }: Zone) =>
    pains.some(({ regionCode }) => regions.has(regionCode));
  const signs = GRAVEST.filter(([, ...zones]) => zones.length === 0 || zones.some(hurts));
  return `Any new ${listOf(
    [...signs.map(([words]) => words), 'anything else new'],
    'or'
  )}?`;
}
