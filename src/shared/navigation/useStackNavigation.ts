import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

/** Navigation with the stack's own moves: push, replace, pop and popTo. */
export function useStackNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
