/** Spacing is on a 4 dp grid. */
export const GUTTER = 16;
export const GAP = 12;

export const MIN_TOUCH = 48;

export const RADIUS = {field: 14, card: 18, panel: 28, pill: 999};

export const FONT = {
  regular: 'Mukta-Regular',
  semiBold: 'Mukta-SemiBold',
  bold: 'Mukta-Bold',
};

/** Lines are tall, to leave room for the marks above and below Hindi letters. */
export const TEXT_STYLES = {
  display: {fontFamily: FONT.bold, fontSize: 26, lineHeight: 40},
  title: {fontFamily: FONT.bold, fontSize: 20, lineHeight: 32},
  heading: {fontFamily: FONT.bold, fontSize: 17, lineHeight: 26},
  strong: {fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 24},
  body: {fontFamily: FONT.regular, fontSize: 16, lineHeight: 24},
  caption: {fontFamily: FONT.regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 21},
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Android's largest text setting. iOS goes further, past what a phone can lay out. */
export const MAX_FONT_SCALE = 2;
