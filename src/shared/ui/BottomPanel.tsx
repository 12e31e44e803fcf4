import {
  memo,
  useCallback,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type ViewInstance,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../navigation/useBackButton';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {useCoverScreen} from './PanelHost';
import {Text} from './Text';

interface Props {
  visible: boolean;
  title: string;
  /**
   * Called when the seller swipes it down, taps outside it or presses Back.
   * Without it, the panel stays until its owner hides it.
   */
  onClose?: () => void;
  children: ReactNode;
}

const SLIDE_MS = 250;

/**
 * A bottom sheet, named so that "sheet" always means paper. It holds no text
 * inputs. Each opening mounts a new sheet, because the library's own modal
 * never opens again if it is dismissed twice.
 */
export function BottomPanel(props: Props): ReactNode {
  const {visible} = props;
  // All open panels are siblings in the portal's host, so their keys must differ.
  const id = useId();
  const [state, setState] = useState({visible, leaving: false, opening: 0});
  if (visible !== state.visible) {
    setState({
      visible,
      leaving: !visible,
      opening: state.opening + (visible ? 1 : 0),
    });
  }

  const {leaving} = state;
  useEffect(() => {
    if (!leaving) {
      return undefined;
    }
    const timer = setTimeout(
      () => setState(last => ({...last, leaving: false})),
      SLIDE_MS,
    );
    return () => clearTimeout(timer);
  }, [leaving]);

  useCoverScreen(visible);
  useBackButton(visible, () => props.onClose?.());

  return (
    (visible || leaving) && (
      <Portal>
        <SlidingPanel key={`${id}/${state.opening}`} {...props} />
      </Portal>
    )
  );
}

function SlidingPanel({visible, title, onClose, children}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const heading = useRef<ViewInstance>(null);
  const slide = useBottomSheetTimingConfigs({duration: SLIDE_MS});
  const closable = onClose !== undefined;

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    } else {
      sheet.current?.close();
    }
  }, [visible]);

  function focusHeading(snapIndex: number): void {
    if (snapIndex === 0 && heading.current) {
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={closable}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        pressBehavior={closable ? 'close' : 'none'}
      />
    ),
    [closable, t],
  );

  return (
    <View
      aria-hidden={!visible}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !visible && styles.leaving]}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={slide}
        topInset={insets.top + MIN_TOUCH}
        enablePanDownToClose={closable}
        // Leaves sideways drags to whatever scrolls inside.
        activeOffsetY={[-10, 10]}
        onChange={focusHeading}
        onClose={visible ? onClose : undefined}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.panel, {backgroundColor: colors.card}]}>
        <BottomSheetScrollView>
          <View
            style={[styles.content, {paddingBottom: insets.bottom + GUTTER}]}>
            <KeptWhileLeaving leaving={!visible}>
              <View ref={heading} accessible role="heading">
                <Text variant="title">{title}</Text>
              </View>
              {children}
            </KeptWhileLeaving>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** The library's own handle speaks English to screen readers. */
function Handle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, {backgroundColor: colors.fieldLine}]} />;
}

/** The panel slides away with its last words, whatever its owner now passes. */
const KeptWhileLeaving = memo(
  (props: {leaving: boolean; children: ReactNode}) => props.children,
  (_last, next) => next.leaving,
);

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    marginVertical: GAP,
    borderRadius: RADIUS.pill,
  },
  content: {gap: GAP, paddingHorizontal: GUTTER},
  leaving: {pointerEvents: 'none'},
});
