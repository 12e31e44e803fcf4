import type {RouteProp} from '@react-navigation/native';
import type {Routes} from './useStackNavigation';

/** The props of the screen for a route. */
export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
