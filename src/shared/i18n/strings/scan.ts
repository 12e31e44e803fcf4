const en = {};

const hi: typeof en = {};

export const scan = {en, hi};
