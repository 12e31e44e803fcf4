const MIN_ADDRESS_WIDTH_MM = 50;
const MIN_ADDRESS_HEIGHT_MM = 30;

/** Too small for an address, a From line or a logo: it holds item rows only. */
export function isStickerSized(widthMm: number, heightMm: number): boolean {
  return widthMm < MIN_ADDRESS_WIDTH_MM || heightMm < MIN_ADDRESS_HEIGHT_MM;
}
