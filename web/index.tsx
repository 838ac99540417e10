import './noEval';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { loadAhead } from '@/hooks/onDemand';

const AFTER_FIRST_SCREEN_MS = 500;

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
setTimeout(loadAhead, AFTER_FIRST_SCREEN_MS);
