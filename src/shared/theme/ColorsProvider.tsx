import {createContext, useContext, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Colors,
  type ThemeChoice,
} from './colors';

const ColorsContext = createContext(LIGHT_COLORS);

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

export function ColorsProvider({choice, children}: Props): ReactNode {
  const phoneScheme = useColorScheme();
  const scheme = choice === 'system' ? phoneScheme : choice;
  return (
    <ColorsContext value={scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS}>
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
