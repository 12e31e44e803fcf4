const en = {};

const hi: typeof en = {};

export const about = {en, hi};
