const en = {};

const hi: typeof en = {};

export const history = {en, hi};
