const en = {
  list: 'Names or notes, one on each line',
  placeholder: 'Type or paste a list, one on each line.\nFor example: Fragile',
  hint: 'Each line becomes one label, printed large.',
  add_one: 'Add {{count, number}} label',
  add_other: 'Add {{count, number}} labels',
  tooMany:
    'This list is too long. Add at most {{max, number}} lines at a time.',
  lineTooLong:
    'Line {{line}} is too long. A label holds at most {{max, number}} letters.',
  editTitle: 'Edit item',
  text: 'Name or note',
  empty: 'Write a name or a note',
  changeSize: 'Change size and position',
};

const hi: typeof en = {
  list: 'नाम या नोट, हर लाइन में एक',
  placeholder: 'लिस्ट लिखें या पेस्ट करें, हर लाइन में एक।\nजैसे: काँच का सामान',
  hint: 'हर लाइन का एक लेबल बनेगा, बड़े अक्षरों में।',
  add_one: '{{count, number}} लेबल जोड़ें',
  add_other: '{{count, number}} लेबल जोड़ें',
  tooMany: 'लिस्ट बहुत लंबी है। एक बार में {{max, number}} लाइन तक जोड़ें।',
  lineTooLong:
    'लाइन {{line}} बहुत लंबी है। एक लेबल पर {{max, number}} अक्षर तक आते हैं।',
  editTitle: 'आइटम बदलें',
  text: 'नाम या नोट',
  empty: 'कोई नाम या नोट लिखें',
  changeSize: 'अक्षरों का साइज़ और जगह बदलें',
};

export const notes = {en, hi};
