const en = {};

const hi: typeof en = {};

export const print = {en, hi};
