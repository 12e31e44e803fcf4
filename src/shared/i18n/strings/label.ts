const en = {
  item: 'Item',
  cod: 'COD {{amount}}',
  prepaid: 'Prepaid',
  copies: '{{copies}} copies',
  check: {
    name: 'Check name',
    pin: 'Check PIN',
    phone: 'Check phone',
    amount: 'Add COD amount',
  },
  printed: 'Printed',
  sampleOn: 'Sample on {{sheet}}',
  drawing: 'Drawing the labels…',
  couldNotDraw: 'The labels could not be drawn.',
  mapCode: 'Map QR',
  showMapCode: 'Show QR',
  mapCodeLeadsTo: 'The map QR will lead to {{point}}.',
  removeLocation: 'Remove',
  mapCodeHint: 'Scan it with another phone to see where it leads.',
};

const hi: typeof en = {
  item: 'आइटम',
  cod: 'COD {{amount}}',
  prepaid: 'प्रीपेड',
  copies: '{{copies}} कॉपी',
  check: {
    name: 'नाम जाँचें',
    pin: 'पिन जाँचें',
    phone: 'फ़ोन जाँचें',
    amount: 'COD रकम लिखें',
  },
  printed: 'छप गया',
  sampleOn: '{{sheet}} पर नमूना',
  drawing: 'लेबल बन रहे हैं…',
  couldNotDraw: 'लेबल बन नहीं पाए।',
  mapCode: 'मैप QR',
  showMapCode: 'QR दिखाएँ',
  mapCodeLeadsTo: 'मैप QR {{point}} पर ले जाएगा।',
  removeLocation: 'हटाएँ',
  mapCodeHint: 'दूसरे फ़ोन से स्कैन करके देखें कि यह कहाँ ले जाता है।',
};

export const label = {en, hi};
