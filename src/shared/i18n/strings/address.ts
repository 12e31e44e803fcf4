const en = {};

const hi: typeof en = {};

export const address = {en, hi};
