/** Leaves a form screen after a save or deletion. */
import type { NavigationAction } from '@react-navigation/native';

import { useStackNavigation } from '../../navigation/useStackNavigation';

const CLOSE_FORM_ACTION = { type: 'GO_BACK', payload: { isFormSaved: true } };

export function isCloseFormAction(action: NavigationAction): boolean {
  return action.payload === CLOSE_FORM_ACTION.payload;
}

/** Returns a function that goes back, with an action that `DiscardGuard` allows. */
export function useCloseForm(): () => void {
  const navigation = useStackNavigation();
  return function closeForm() {
    // A toast can open another screen while the request is in flight.
    if (navigation.isFocused()) {
      navigation.dispatch(CLOSE_FORM_ACTION);
    }
  };
}
