// Writes docs/pattern-table.md from the pattern tables.
import fs from 'node:fs';

import { patternsPage } from './patternsPage';

fs.writeFileSync('docs/pattern-table.md', patternsPage());
