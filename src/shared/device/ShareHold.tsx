import {createContext, useContext, useState, type ReactNode} from 'react';
import {createRequiredContext} from '../lib/createRequiredContext';

const IsHeldContext = createContext(false);
const [HoldContext, useHoldShares] =
  createRequiredContext<(isHeld: boolean) => void>('ShareHold');

export {useHoldShares};

export function useAreSharesHeld(): boolean {
  return useContext(IsHeldContext);
}

/** Lets a job of several steps, such as a print, keep shares waiting until it ends. */
export function ShareHold({children}: {children: ReactNode}): ReactNode {
  const [isHeld, setHeld] = useState(false);
  return (
    <HoldContext value={setHeld}>
      <IsHeldContext value={isHeld}>{children}</IsHeldContext>
    </HoldContext>
  );
}
