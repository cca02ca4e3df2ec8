import type {NavigationAction, NavigationState, Router} from '@react-navigation/native';

function addPopOption<Action extends NavigationAction>(action: Action): Action {
  return action.type === 'NAVIGATE' ? {...action, payload: {...action.payload, pop: true}} : action;
}

/**
 * Makes `navigate` go back to a screen that is already in the stack. By default the router moves a
 * screen with the same id to the top, and react-native-screens stops delivering touches after such
 * a reorder: https://github.com/software-mansion/react-native-screens/issues/4382
 */
export function overrideStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(state, addPopOption(action), options),
  };
}
