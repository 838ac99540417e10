export { GoalScreen } from './GoalScreen';
export { MeasuresScreen } from './MeasuresScreen';
export { PlanScreen } from './PlanScreen';
export { VisitDoneScreen } from './VisitDoneScreen';
export { VisitScreen } from './VisitScreen';
