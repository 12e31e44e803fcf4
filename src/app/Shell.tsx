import {useEffect, type ReactNode} from 'react';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useHistory} from '@/entities/history/model/useHistory';
import {ShareHold} from '@/shared/device/ShareHold';
import {useSave} from '@/shared/storage/useSave';
import {useColors} from '@/shared/theme/ColorsProvider';
import {ConfirmProvider} from '@/shared/ui/ConfirmProvider';
import {BehindPanels, PanelHost} from '@/shared/ui/PanelHost';
import {FlowStack} from './navigation/FlowStack';

/** The screens, and the panels that rise over them. */
export function Shell(): ReactNode {
  const colors = useColors();
  const history = useHistory();
  const save = useSave();

  useEffect(() => {
    void save(history.forgetOld);
  }, [history, save]);

  const theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <PanelHost>
        <ConfirmProvider>
          <BehindPanels>
            <ShareHold>
              <FlowStack />
            </ShareHold>
          </BehindPanels>
        </ConfirmProvider>
      </PanelHost>
    </NavigationContainer>
  );
}
