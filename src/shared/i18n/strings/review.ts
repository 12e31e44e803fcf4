const en = {};

const hi: typeof en = {};

export const review = {en, hi};
