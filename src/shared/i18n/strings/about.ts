const en = {
  title: 'About Parchi',
  version: 'Version {{version}}',
  privacy: 'Our promise',
  promise: {
    onPhone:
      'Addresses stay on this phone. They leave it only in what you print or save.',
    offline: 'Everything works without the internet.',
    noAccount: 'No account, no ads and no tracking.',
  },
  credits: 'With thanks to',
  credit: {
    pins: {
      what: 'PIN codes',
      who: 'GeoNames (CC BY 4.0) and India Post’s directory on data.gov.in (Government Open Data License, India), with some names brought up to date.',
    },
    sheets: {
      what: 'Sheet sizes',
      who: 'The label tables of LibreOffice and gLabels. Brand names belong to their makers.',
    },
    fonts: {
      what: 'Fonts',
      who: 'Mukta by Ek Type, and Noto Sans by the Noto Project Authors (SIL Open Font License 1.1).',
    },
    icons: {
      what: 'Icons',
      who: 'Material Design Icons by Pictogrammers (Apache License 2.0).',
    },
    scanning: {
      what: 'Scanning',
      who: 'Google ML Kit, which reads text on the phone.',
    },
  },
};

const hi: typeof en = {
  title: 'पर्ची के बारे में',
  version: 'वर्शन {{version}}',
  privacy: 'हमारा वादा',
  promise: {
    onPhone: 'पते इसी फ़ोन में रहते हैं। बाहर वही जाता है जो आप प्रिंट या सेव करते हैं।',
    offline: 'सब कुछ बिना इंटरनेट के चलता है।',
    noAccount: 'न अकाउंट, न विज्ञापन, न ट्रैकिंग।',
  },
  credits: 'इनका आभार',
  credit: {
    pins: {
      what: 'पिन कोड',
      who: 'GeoNames (CC BY 4.0) और data.gov.in पर भारतीय डाक की सूची (Government Open Data License, India)। कुछ पुराने नाम बदले गए हैं।',
    },
    sheets: {
      what: 'शीट के नाप',
      who: 'LibreOffice और gLabels की लेबल सूचियाँ। ब्रांड के नाम उनकी कंपनियों के हैं।',
    },
    fonts: {
      what: 'फ़ॉन्ट',
      who: 'Ek Type का Mukta और Noto Project Authors का Noto Sans (SIL Open Font License 1.1)।',
    },
    icons: {
      what: 'आइकन',
      who: 'Pictogrammers के Material Design Icons (Apache License 2.0)।',
    },
    scanning: {what: 'स्कैन', who: 'Google ML Kit, जो फ़ोन में ही अक्षर पढ़ता है।'},
  },
};

export const about = {en, hi};
