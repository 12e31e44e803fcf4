import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createRequiredContext} from '../lib/createRequiredContext';

/** The longest gap between the two taps of a hurried double tap. */
const DOUBLE_TAP_MS = 400;

const [ShieldContext, useRaiseShield] =
  createRequiredContext<() => void>('DoubleTapShield');

export {useRaiseShield};

/**
 * Main buttons all sit in one place, so the second tap of a double tap would press
 * the next screen's. For a moment after a tap, this catches it instead.
 */
export function DoubleTapShield({children}: {children: ReactNode}): ReactNode {
  const [isRaised, setRaised] = useState(false);
  const raise = useCallback(() => setRaised(true), []);

  useEffect(() => {
    const timer = isRaised
      ? setTimeout(() => setRaised(false), DOUBLE_TAP_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isRaised]);

  return (
    <ShieldContext value={raise}>
      {children}
      {isRaised && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ShieldContext>
  );
}
