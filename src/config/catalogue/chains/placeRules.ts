import type { PlaceRule } from '@/types/chain';

const rule = (regions: PlaceRule['regions'], chainIds: PlaceRule['chainIds']) =>
  ({ kind: 'place', regions, chainIds } as const);

/** Each region appears once, with the chains that run through it or steady it. */
export const PLACE_RULES: PlaceRule[] = [
  rule(['head-top', 'forehead', 'head-back'], ['back-line', 'deep-core']),
  rule(['jaw', 'neck-front'], ['deep-core', 'front-line']),
  rule(['neck'], ['deep-core', 'arm-back', 'back-line']),
  rule(['shoulder-top'], ['arm-back', 'side-line']),
  rule(['shoulder'], ['arm-back', 'arm-front', 'back-diagonal']),
  rule(['shoulder-blade'], ['arm-back', 'spiral']),
  rule(['upper-arm', 'elbow-outer', 'forearm'], ['arm-back', 'arm-front']),
  rule(['elbow-inner', 'wrist', 'thumb', 'hand'], ['arm-front', 'arm-back']),
  rule(['chest'], ['arm-front', 'front-diagonal']),
  rule(['ribs'], ['side-line', 'spiral', 'deep-core']),
  rule(['abdomen'], ['deep-core', 'front-line', 'front-diagonal']),
  rule(['upper-back'], ['back-line', 'arm-back', 'spiral']),
  rule(['mid-back'], ['back-line', 'spiral', 'back-diagonal']),
  rule(['lower-back'], ['back-line', 'deep-core', 'back-diagonal']),
  rule(['sacrum'], ['back-diagonal', 'deep-core', 'back-line']),
  rule(['tailbone'], ['deep-core', 'back-diagonal']),
  rule(['buttock'], ['back-diagonal', 'side-line', 'back-line']),
  rule(['hip'], ['side-line', 'back-diagonal', 'deep-core']),
  rule(['groin'], ['front-diagonal', 'deep-core']),
  rule(['thigh-front'], ['front-line', 'back-diagonal']),
  rule(['thigh-back', 'knee-back'], ['back-line', 'back-diagonal']),
  rule(['knee-front'], ['front-line', 'side-line', 'back-diagonal']),
  rule(['knee-inner'], ['front-line', 'side-line', 'front-diagonal']),
  rule(['knee-outer'], ['side-line', 'front-line', 'spiral']),
  rule(['shin'], ['front-line', 'spiral', 'back-line']),
  rule(['calf', 'achilles', 'heel'], ['back-line']),
  rule(['ankle'], ['side-line', 'spiral', 'back-line']),
  rule(['foot'], ['back-line', 'spiral', 'front-line']),
];
