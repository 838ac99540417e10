import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * A screen can act after it has closed: on a second tap, or when a save ends after Back. The
 * stack would apply that to the screen now on top. Here it closes nothing, and what it meant
 * to show opens on top.
 */
export function guardLateActions<
  State extends NavigationState,
  Action extends NavigationAction
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isLate =
        action.source && !state.routes.some(({ key }) => key === action.source);
      if (isLate && ['GO_BACK', 'POP'].includes(action.type)) {
        return state;
      }
      const replaces = isLate && ['REPLACE', 'POP_TO'].includes(action.type);
      return router.getStateForAction(
        state,
        replaces ? { ...action, type: 'NAVIGATE' } : action,
        options
      );
    },
  };
}
