const en = {};

const hi: typeof en = {};

export const share = {en, hi};
