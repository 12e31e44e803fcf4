const en = {};

const hi: typeof en = {};

export const queue = {en, hi};
