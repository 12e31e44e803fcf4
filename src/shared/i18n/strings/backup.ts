const en = {};

const hi: typeof en = {};

export const backup = {en, hi};
