export const TONES = { Better: 'go', Steady: 'secondary', Worse: 'caution' } as const;
