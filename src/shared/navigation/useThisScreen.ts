import {StackActions, type NavigationAction} from '@react-navigation/native';
import {useStackNavigation, type Routes} from './useStackNavigation';

interface ThisScreen {
  /** Closes this screen, and with a count above 1, screens under it too. */
  close: (count?: number) => void;
  replaceWith: <Name extends keyof Routes>(
    name: Name,
    params: Routes[Name],
  ) => void;
}

/**
 * For leaving after an await. A share may have opened on top meanwhile, and
 * `goBack` or `replace` would then act on the share's screen.
 */
export function useThisScreen(): ThisScreen {
  const navigation = useStackNavigation();

  function dispatchHere(action: NavigationAction): void {
    navigation.dispatch({...action, target: navigation.getState().key});
  }

  return {
    close: count => dispatchHere(StackActions.pop(count)),
    replaceWith: (name, params) =>
      dispatchHere(StackActions.replace(name, params)),
  };
}
