import packedPins from '../../../../assets/pins.json';
import {openPackedPins} from './packedPins';

/** Built by scripts/pins/main.ts. */
export const bundledPinDirectory = openPackedPins(packedPins);
