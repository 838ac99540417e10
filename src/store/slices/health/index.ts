export * from './selectors';
export { healthReducer } from './state';
export * from './thunks';
