import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Icon} from './Icon';
import {Text} from './Text';

interface Toast {
  text: string;
  kind: 'done' | 'error';
}

type ShowToast = (text: string, kind?: Toast['kind']) => void;

const SHOWN_MS = {done: 2500, error: 5000};

const [ToastContext, useToast] = createRequiredContext<ShowToast>('Toast');
const [HideErrorContext, useHideErrorToast] =
  createRequiredContext<() => void>('Toast');

export {useHideErrorToast, useToast};

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((text, kind = 'done') => {
    setToast({text, kind});
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  const hideError = useCallback(
    () => setToast(last => (last?.kind === 'error' ? null : last)),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // The timer may fire just after a newer toast has taken this one's place.
    const hide = (): void => setToast(last => (last === toast ? null : last));
    const timer = setTimeout(hide, SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <HideErrorContext value={hideError}>{children}</HideErrorContext>
      {toast && <ToastBar {...toast} />}
    </ToastContext>
  );
}

/** Lies over the header, where neither the keyboard nor a panel can hide it. */
function ToastBar({text, kind}: Toast): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const failed = kind === 'error';
  const ink = failed ? 'danger' : 'success';
  const backgroundColor = failed ? colors.dangerFill : colors.successFill;
  return (
    <View style={[styles.bar, {top: insets.top + 4, backgroundColor}]}>
      <Icon name={failed ? 'alert-circle' : 'check-circle'} color={ink} />
      <Text variant="strong" color={ink} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    // Leaves the header's Back or menu button in view.
    left: MIN_TOUCH + 4,
    right: 8,
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
  text: {flex: 1},
});
