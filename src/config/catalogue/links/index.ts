import type { RegionLink } from '@/types/link';

import { LEG_LINKS } from './legs';
import { TRUNK_LINKS } from './trunk';
import { UPPER_LINKS } from './upper';

export const REGION_LINKS: RegionLink[] = [...UPPER_LINKS, ...TRUNK_LINKS, ...LEG_LINKS];
