import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from './device';
import type {PermissionName} from './permissions';

type PermissionState = 'asking' | 'granted' | 'denied';

/** Asks once, and looks again each time the seller comes back from the phone's settings. */
export function usePermission(name: PermissionName): PermissionState {
  const {permissions} = useDevice();
  const [state, setState] = useState<PermissionState>('asking');

  useEffect(() => {
    function show(answer: Promise<boolean>): void {
      answer.then(
        granted => setState(granted ? 'granted' : 'denied'),
        () => setState('denied'),
      );
    }

    show(permissions.request(name));
    const listener = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        show(permissions.check(name));
      }
    });
    return () => listener.remove();
  }, [name, permissions]);

  return state;
}
