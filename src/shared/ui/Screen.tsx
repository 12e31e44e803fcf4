import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER} from '../theme/metrics';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface BodyProps {
  /** Holds the main button, clear of the keyboard and the system bars. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

interface Props extends ScreenHeaderProps, BodyProps {
  /** For a body that scrolls by itself, such as a list. It gets no padding. */
  fixed?: boolean;
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
}

/** Leaves a field's error or hint in view above the footer. */
const ROOM_UNDER_FIELD = 48;

export function Screen({
  fixed = false,
  pinned,
  footer,
  scrollRef,
  children,
  ...header
}: Props): ReactNode {
  const colors = useColors();
  const {left, right} = useSafeAreaInsets();
  const Body = fixed ? FixedBody : ScrollingBody;
  return (
    <View
      style={[
        styles.fill,
        {backgroundColor: colors.page, paddingLeft: left, paddingRight: right},
      ]}>
      <ScreenHeader {...header} />
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      <Body footer={footer} scrollRef={scrollRef}>
        {children}
      </Body>
    </View>
  );
}

function FixedBody({footer, children}: BodyProps): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({footer, scrollRef, children}: BodyProps): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottom + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={screenContent}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: bottom}}>
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

/** With nothing in it, it still keeps the body clear of the system bar. */
function Footer({children, onLayout}: ViewProps): ReactNode {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const filled = [
    styles.footer,
    {
      backgroundColor: colors.card,
      borderColor: colors.line,
      paddingBottom: bottom + GAP,
    },
  ];
  return (
    <View onLayout={onLayout} style={children ? filled : {height: bottom}}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pinned: {
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    paddingBottom: 4,
  },
  content: {flexGrow: 1, gap: GAP, padding: GUTTER},
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    borderTopWidth: 1,
  },
});

/** The padding and gaps of a screen's body, for lists to use as their own. */
export const screenContent = styles.content;
