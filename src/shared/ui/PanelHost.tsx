import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {PortalProvider} from '@gorhom/portal';
import {StyleSheet, View} from 'react-native';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useColors} from '../theme/ColorsProvider';

const OpenCountContext = createContext(0);
const [SetOpenCountContext, useSetOpenCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('PanelHost');

/** Bottom panels are drawn here, so they see only the contexts above it. */
export function PanelHost({children}: {children: ReactNode}): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <OpenCountContext value={openCount}>
        <PortalProvider>{children}</PortalProvider>
      </OpenCountContext>
    </SetOpenCountContext>
  );
}

export function useIsPanelOpen(): boolean {
  return useContext(OpenCountContext) > 0;
}

/** Keeps screen readers out of the screens while a panel covers them. */
export function BehindPanels({children}: {children: ReactNode}): ReactNode {
  const covered = useIsPanelOpen();
  const colors = useColors();
  return (
    <View
      aria-hidden={covered}
      collapsable={false}
      style={[styles.screens, {backgroundColor: colors.page}]}>
      {children}
    </View>
  );
}

export function useCoverScreen(covering: boolean): void {
  const setOpenCount = useSetOpenCount();
  useEffect(() => {
    if (!covering) {
      return undefined;
    }
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [covering, setOpenCount]);
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
