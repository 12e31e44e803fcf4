const en = {};

const hi: typeof en = {};

export const settings = {en, hi};
