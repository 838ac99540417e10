// Loaded with `import()`, to stay off the first screen's path.
export { ClinicianWordScreen } from './ClinicianWordScreen';
export { PainReliefScreen } from './PainReliefScreen';
export { PatternQuestionsScreen } from './PatternQuestionsScreen';
export { PatternScreen } from './PatternScreen';
