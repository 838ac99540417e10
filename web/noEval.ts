import { z } from 'zod';

// zod would otherwise try `eval`, which the page's security policy reports as an error.
z.config({ jitless: true });
