// The words that rules are written in. Each condition tests, gathers evidence and describes
// itself, so a reason, the questions and the clinicians' page never drift from what was tested.
export * from './logic';
export * from './pain';
export * from './told';
