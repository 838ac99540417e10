// Writes docs/rules.md from the rule table.
import fs from 'node:fs';

import { rulesPage } from './rulesPage';

fs.writeFileSync('docs/rules.md', rulesPage());
