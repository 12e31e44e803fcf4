import {createContext, useContext, useEffect, type ReactNode} from 'react';
import {Appearance, useColorScheme} from 'react-native';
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
  // The keyboard and the system's dialogs follow this.
  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'auto' : choice),
    [choice],
  );

  return (
    <ColorsContext value={scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS}>
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
