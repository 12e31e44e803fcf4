const en = {};

const hi: typeof en = {};

export const alignment = {en, hi};
