import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useColors} from '@/shared/theme/ColorsProvider';
import {GUTTER, RADIUS} from '@/shared/theme/metrics';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';
import {AddChoices} from './AddChoices';

export const ADD_BUTTON_SIZE = 60;

/** The round button over the list, and the panel that it opens. */
export function AddButton(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useStackNavigation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('queue.addLabel')}
        onPress={() => setOpen(true)}
        style={[styles.button, {backgroundColor: colors.accent}]}>
        <Icon name="plus" size={28} color="onAccent" />
      </Touchable>
      <BottomPanel
        visible={open}
        title={t('queue.addLabel')}
        onClose={() => setOpen(false)}>
        <AddChoices
          onChoose={route => {
            setOpen(false);
            navigation.navigate(route);
          }}
        />
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 16px rgba(20, 27, 69, 0.35)',
  },
});
