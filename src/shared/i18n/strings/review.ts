const en = {
  title: 'Review address',
  editTitle: 'Edit address',
  newTitle: 'New address',
  titleOfMany: 'Address {{number}} of {{total}}',
  add: 'Add to queue',
  skip: 'Skip',
  leftOut: 'Left out: {{words}}',
  codOffer: 'The message says COD\u00a0{{amount}}.',
  codApply: 'Add to label',
  unusedLocation: {
    'short-link':
      'The short maps link has no coordinates, so the map QR will search for the address.',
    'outside-india':
      'The location in the message is outside India, so it is not used.',
  },
  saveToBook: 'Save to address book',
  inBook: '{{name}} is already in the address book',
  updateEntry: 'Update',
  keepBoth: 'Keep both',
  parcel: 'This parcel (optional)',
  payment: 'Payment',
  pay: {none: 'Not shown', prepaid: 'Prepaid', cod: 'COD'},
  amount: 'COD amount (₹)',
  amountError: 'Enter whole rupees, from ₹1 to {{max}}',
  orderRef: 'Order number',
  note: 'Small note on the label',
  map: 'Exact spot on the map (optional)',
  location: 'Location pin',
};

const hi: typeof en = {
  title: 'पता जाँचें',
  editTitle: 'पता बदलें',
  newTitle: 'नया पता',
  titleOfMany: 'पता {{number}} / {{total}}',
  add: 'लिस्ट में जोड़ें',
  skip: 'छोड़ें',
  leftOut: 'नहीं छपेगा: {{words}}',
  codOffer: 'मैसेज में COD {{amount}} लिखा है।',
  codApply: 'लेबल पर लिखें',
  unusedLocation: {
    'short-link':
      'छोटे मैप लिंक में लोकेशन के नंबर नहीं होते, इसलिए मैप QR पते से जगह खोजेगा।',
    'outside-india': 'मैसेज वाली लोकेशन भारत से बाहर है, इसलिए नहीं ली गई।',
  },
  saveToBook: 'पता डायरी में सेव करें',
  inBook: '{{name}} का पता डायरी में पहले से है',
  updateEntry: 'उसे बदल दें',
  keepBoth: 'दोनों रखें',
  parcel: 'यह पार्सल (ज़रूरी नहीं)',
  payment: 'पेमेंट',
  pay: {none: 'कुछ नहीं', prepaid: 'प्रीपेड', cod: 'COD'},
  amount: 'COD की रकम (₹)',
  amountError: '₹1 से {{max}} तक पूरे रुपये लिखें',
  orderRef: 'ऑर्डर नंबर',
  note: 'लेबल पर छोटा नोट',
  map: 'मैप पर सही जगह (ज़रूरी नहीं)',
  location: 'लोकेशन',
};

export const review = {en, hi};
