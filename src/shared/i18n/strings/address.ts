const en = {
  field: {
    name: 'Name',
    line1: 'Address line 1',
    line2: 'Address line 2',
    city: 'City',
    state: 'State',
    pin: 'PIN code',
    phone: 'Phone',
  },
  error: {
    empty: 'Write the address first',
    'too-long': 'Too long: at most {{max}} letters',
  },
  doubt: {
    missing: {
      name: 'No name found.',
      pin: 'No PIN code found.',
      phone: 'No phone number found. Couriers need one.',
    },
    several: {
      pin: 'Found multiple PINs. Which one is right?',
      phone: 'Found several phones. Which one should be printed?',
    },
    unsure: 'Not sure this is the receiver’s name.',
    malformed: {
      pin: '“{{written}}” is not a PIN code. A PIN has 6 digits.',
      phone: '“{{written}}” is not a 10-digit mobile number.',
    },
    'not-in-directory': 'This PIN is not in the PIN directory.',
    'other-state': 'This PIN belongs to another state: {{place}}.',
    'other-town': 'This PIN belongs to another town: {{place}}.',
    'not-mobile': 'This is not an Indian mobile number.',
  },
  unknownPin: 'Not in the directory',
  thisIsRight: 'This is right',
  leaveBlank: 'Print without it',
  usePlace: 'Use {{place}}',
  locationPlaceholder: 'A maps link, or 18.5204, 73.8567',
  locationError: {
    none: 'Paste a maps link, or type two numbers like 18.5204, 73.8567',
    'short-link':
      'A short maps link has no coordinates. Open it in Maps, press and hold the spot, and copy the two numbers.',
    'outside-india':
      'This location is outside India. The latitude, from 7 to 37, comes first.',
  },
};

const hi: typeof en = {
  field: {
    name: 'नाम',
    line1: 'पता, पहली लाइन',
    line2: 'पता, दूसरी लाइन',
    city: 'शहर',
    state: 'राज्य',
    pin: 'पिन कोड',
    phone: 'फ़ोन',
  },
  error: {
    empty: 'पहले पता लिखें',
    'too-long': 'बहुत लंबा है: ज़्यादा से ज़्यादा {{max}} अक्षर',
  },
  doubt: {
    missing: {
      name: 'नाम नहीं मिला।',
      pin: 'पिन कोड नहीं मिला।',
      phone: 'फ़ोन नंबर नहीं मिला। कूरियर को इसकी ज़रूरत होती है।',
    },
    several: {
      pin: 'एक से ज़्यादा पिन कोड मिले। कौन-सा सही है?',
      phone: 'एक से ज़्यादा फ़ोन नंबर मिले। कौन-सा छापें?',
    },
    unsure: 'पक्का नहीं कि यह पाने वाले का नाम है।',
    malformed: {
      pin: '“{{written}}” पिन कोड नहीं है। पिन में 6 अंक होते हैं।',
      phone: '“{{written}}” 10 अंकों का मोबाइल नंबर नहीं है।',
    },
    'not-in-directory': 'यह पिन कोड डाक की सूची में नहीं है।',
    'other-state': 'यह पिन कोड दूसरे राज्य का है: {{place}}',
    'other-town': 'यह पिन कोड दूसरे शहर का है: {{place}}',
    'not-mobile': 'यह भारत का मोबाइल नंबर नहीं है।',
  },
  unknownPin: 'सूची में नहीं है',
  thisIsRight: 'यह सही है',
  leaveBlank: 'इसके बिना छापें',
  usePlace: '{{place}} कर दें',
  locationPlaceholder: 'मैप लिंक, या 18.5204, 73.8567',
  locationError: {
    none: 'मैप लिंक पेस्ट करें, या ऐसे दो नंबर लिखें: 18.5204, 73.8567',
    'short-link':
      'छोटे मैप लिंक में लोकेशन के नंबर नहीं होते। उसे Maps में खोलें, जगह को दबाकर रखें और दोनों नंबर कॉपी करें।',
    'outside-india': 'यह लोकेशन भारत से बाहर है। पहले 7 से 37 के बीच वाला नंबर आता है।',
  },
};

export const address = {en, hi};
