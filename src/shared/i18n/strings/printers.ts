const en = {
  title: 'Bluetooth printers',
  emptyTitle: 'No printer yet',
  emptyText:
    'Switch on your 58 mm or 80 mm receipt printer, or your label printer, and keep it near the phone.',
  scan: 'Find a printer',
  scanning: 'Looking for printers…',
  saved: 'Your printers',
  nearby: 'Nearby and paired',
  noneFound: 'No new printer was found.',
  notListed:
    'Not in the list? Pair it in the phone’s Bluetooth settings first. The code is often 0000 or 1234.',
  openBluetooth: 'Open Bluetooth settings',
  forget: 'Forget',
  forgetNamed: 'Forget {{name}}',
  forgetTitle: 'Forget this printer?',
  forgetMessage:
    '{{name}} and its settings will be removed. You can add it again later.',
  kind: {
    receipt58: '58 mm receipt',
    receipt80: '80 mm receipt',
    labelRoll: 'Label roll (Beta)',
  },
  setup: {
    title: 'Printer',
    name: 'Printer name',
    nameMissing: 'Give the printer a name',
    paper: 'Paper',
    receipt58: '58 mm',
    receipt80: '80 mm',
    labelRoll: 'Label roll (Beta)',
    beta: 'For label printers that understand TSPL. Print a test before you rely on it.',
    size: 'Label size in mm',
    width: 'Width',
    height: 'Height',
    gap: 'Gap',
    cut: 'Cut after each label',
    cutDetail: 'Only for a printer that has a cutter',
    slow: 'Print slowly',
    slowDetail: 'Helps if labels come out garbled',
    test: 'Print a test',
    testSent: 'Test sent to the printer',
    save: 'Save printer',
  },
  job: {
    title: 'Printing',
    connecting: 'Connecting to the printer…',
    progress: 'Label {{number}} of {{total}}',
    stopping: 'Stopping after this label…',
    notNow: 'Not now',
    queueKept: 'Your queue is unchanged.',
    sentSoFar: 'Sent so far: {{sent}} of {{total}}. Your queue is unchanged.',
    carryOn: 'Carry on from label {{number}}',
    repeat: 'Go back to label {{number}}',
  },
  fault: {
    'permission-denied': {
      title: 'Parchi cannot use Bluetooth',
      text: 'Allow Bluetooth or “Nearby devices” for Parchi in the phone’s settings. Older phones call it Location.',
    },
    'bluetooth-off': {
      title: 'Bluetooth is off',
      text: 'Turn Bluetooth on, then try again.',
    },
    'no-bluetooth': {
      title: 'This phone has no Bluetooth',
      text: 'Print on a sheet, or save the labels as a PDF.',
    },
    'location-off': {
      title: 'Location is off',
      text: 'This phone finds printers only while Location is on. Turn it on, then try again. Parchi does not read your location.',
    },
    'not-found': {
      title: 'Printer not found',
      text: 'Check that it is on, close by, and not connected to another phone.',
    },
    unsupported: {
      title: 'This printer is not supported',
      text: 'It works only with its maker’s app. Choose a receipt printer or a label printer.',
    },
    stalled: {
      title: 'The printer stopped answering',
      text: 'Check its paper and lid, then switch it off and on.',
    },
    'connection-lost': {
      title: 'The connection was lost',
      text: 'Switch the printer off and on, and keep it near the phone.',
    },
  },
};

const hi: typeof en = {
  title: 'ब्लूटूथ प्रिंटर',
  emptyTitle: 'अभी कोई प्रिंटर नहीं',
  emptyText:
    'अपना 58 mm या 80 mm रसीद प्रिंटर, या लेबल प्रिंटर चालू करके फ़ोन के पास रखें।',
  scan: 'प्रिंटर ढूँढें',
  scanning: 'प्रिंटर ढूँढे जा रहे हैं…',
  saved: 'आपके प्रिंटर',
  nearby: 'आस-पास और पेयर किए हुए',
  noneFound: 'कोई नया प्रिंटर नहीं मिला।',
  notListed:
    'लिस्ट में नहीं है? पहले फ़ोन की ब्लूटूथ सेटिंग में पेयर करें। कोड अक्सर 0000 या 1234 होता है।',
  openBluetooth: 'ब्लूटूथ सेटिंग खोलें',
  forget: 'हटाएँ',
  forgetNamed: '{{name}} को हटाएँ',
  forgetTitle: 'यह प्रिंटर हटाएँ?',
  forgetMessage: '{{name}} और उसकी सेटिंग हट जाएगी। बाद में फिर जोड़ सकते हैं।',
  kind: {
    receipt58: '58 mm रसीद',
    receipt80: '80 mm रसीद',
    labelRoll: 'लेबल रोल (बीटा)',
  },
  setup: {
    title: 'प्रिंटर',
    name: 'प्रिंटर का नाम',
    nameMissing: 'प्रिंटर का कोई नाम लिखें',
    paper: 'काग़ज़',
    receipt58: '58 mm',
    receipt80: '80 mm',
    labelRoll: 'लेबल रोल (बीटा)',
    beta: 'TSPL वाले लेबल प्रिंटर के लिए। काम में लेने से पहले एक टेस्ट प्रिंट कर लें।',
    size: 'लेबल का साइज़, mm में',
    width: 'चौड़ाई',
    height: 'ऊँचाई',
    gap: 'गैप',
    cut: 'हर लेबल के बाद काटें',
    cutDetail: 'सिर्फ़ कटर वाले प्रिंटर के लिए',
    slow: 'धीरे प्रिंट करें',
    slowDetail: 'छपाई बिगड़कर आए तो इसे चालू करें',
    test: 'टेस्ट प्रिंट करें',
    testSent: 'टेस्ट प्रिंटर को भेज दिया',
    save: 'प्रिंटर सेव करें',
  },
  job: {
    title: 'प्रिंट हो रहा है',
    connecting: 'प्रिंटर से जुड़ रहे हैं…',
    progress: 'लेबल {{number}} / {{total}}',
    stopping: 'इस लेबल के बाद रुकेगा…',
    notNow: 'अभी रहने दें',
    queueKept: 'आपकी प्रिंट लिस्ट वैसी ही है।',
    sentSoFar: 'अब तक भेजे: {{total}} में से {{sent}}। आपकी प्रिंट लिस्ट वैसी ही है।',
    carryOn: 'लेबल {{number}} से आगे छापें',
    repeat: 'लेबल {{number}} से दोबारा छापें',
  },
  fault: {
    'permission-denied': {
      title: 'ब्लूटूथ की अनुमति नहीं है',
      text: 'फ़ोन की सेटिंग में पर्ची को ब्लूटूथ या “आस-पास के डिवाइस” की अनुमति दें। पुराने फ़ोन में यह लोकेशन के नाम से होती है।',
    },
    'bluetooth-off': {title: 'ब्लूटूथ बंद है', text: 'ब्लूटूथ चालू करके फिर से कोशिश करें।'},
    'no-bluetooth': {
      title: 'इस फ़ोन में ब्लूटूथ नहीं है',
      text: 'शीट पर प्रिंट करें, या लेबल की PDF सेव करें।',
    },
    'location-off': {
      title: 'लोकेशन बंद है',
      text: 'यह फ़ोन लोकेशन चालू होने पर ही प्रिंटर ढूँढ पाता है। उसे चालू करके फिर कोशिश करें। पर्ची आपकी लोकेशन नहीं पढ़ती।',
    },
    'not-found': {
      title: 'प्रिंटर नहीं मिला',
      text: 'देख लें कि वह चालू है, पास में है और किसी दूसरे फ़ोन से नहीं जुड़ा।',
    },
    unsupported: {
      title: 'यह प्रिंटर पर्ची से नहीं चलता',
      text: 'यह सिर्फ़ अपनी कंपनी के ऐप से चलता है। कोई रसीद प्रिंटर या लेबल प्रिंटर चुनें।',
    },
    stalled: {
      title: 'प्रिंटर जवाब नहीं दे रहा',
      text: 'काग़ज़ और ढक्कन देख लें, फिर उसे बंद करके चालू करें।',
    },
    'connection-lost': {
      title: 'कनेक्शन टूट गया',
      text: 'प्रिंटर को बंद करके चालू करें और फ़ोन के पास रखें।',
    },
  },
};

export const printers = {en, hi};
