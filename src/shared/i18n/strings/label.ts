const en = {
  item: 'Item',
  cod: 'COD {{amount}}',
  prepaid: 'Prepaid',
  copies: '{{copies}} copies',
  check: {name: 'Check name', pin: 'Check PIN', phone: 'Check phone'},
  mapCode: 'Map QR',
  showMapCode: 'Show map QR',
  mapCodeHint: 'Scan it with another phone to see where it leads.',
};

const hi: typeof en = {
  item: 'आइटम',
  cod: 'COD {{amount}}',
  prepaid: 'प्रीपेड',
  copies: '{{copies}} कॉपी',
  check: {name: 'नाम जाँचें', pin: 'पिन जाँचें', phone: 'फ़ोन जाँचें'},
  mapCode: 'मैप QR',
  showMapCode: 'मैप QR दिखाएँ',
  mapCodeHint: 'दूसरे फ़ोन से स्कैन करके देखें कि यह कहाँ ले जाता है।',
};

export const label = {en, hi};
