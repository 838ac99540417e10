import { CHAIN_RULES, CHAINS } from '@/config/catalogue/chains';
import { DEMOS } from '@/config/catalogue/demos';
import { GUIDES } from '@/config/catalogue/guides';
import { REGION_LINKS } from '@/config/catalogue/links';
import { MOVEMENTS } from '@/config/catalogue/movements';
import { allDescriptors } from '@/services/pain/descriptors';
import type { Catalogue } from '@/types/catalogue';

import { exercisesOf } from './expand';
import { BUNDLED_VERSION } from './version';

/** The catalogue that ships with this code. Load it with `import()`: it is large. */
export const buildCatalogue = (): Catalogue => ({
  version: BUNDLED_VERSION,
  descriptors: allDescriptors().map(({ id, regionCode, side, painType, label }) => ({
    id,
    regionCode,
    side,
    painType,
    label,
  })),
  links: REGION_LINKS,
  exercises: MOVEMENTS.flatMap(exercisesOf).sort((a, b) => a.id - b.id),
  demos: DEMOS,
  chains: CHAINS,
  chainRules: CHAIN_RULES,
  guides: GUIDES,
});
