// PLACEHOLDER: its owner replaces this file.
import type {ReactNode} from 'react';
import {Screen} from '@/shared/ui/Screen';
export function ImportScreen(): ReactNode {
  return <Screen title="ImportScreen">{null}</Screen>;
}
