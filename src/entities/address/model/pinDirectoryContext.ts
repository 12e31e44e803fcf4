import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {PinDirectory} from './pinDirectory';

export const [PinDirectoryContext, usePinDirectory] =
  createRequiredContext<PinDirectory>('PinDirectory');
