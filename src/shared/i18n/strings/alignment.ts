const en = {
  title: 'Alignment',
  step: {print: 'Print', measure: 'Measure', check: 'Check'},
  why: 'Printers put the print a little off. Measure one test page, and Parchi corrects every print on this sheet.',
  howTitle: 'How to print the test page',
  how: {
    paper: 'Load one sheet of plain paper ({{paper}}).',
    dialog: 'In the print dialog choose {{paper}}, portrait and one-sided.',
    scale:
      'If it offers a scale, choose “Actual size” or 100%, not “Fit to page”.',
    same: 'Use the same settings when you print labels.',
  },
  printPage: 'Print test page',
  printFailed: 'The test page could not be printed. Try again.',
  page: {
    top: 'TOP',
    correction: 'Correction: {{code}}',
    measureAcross: 'Measure from the paper’s left edge to lines A and B,',
    measureDown: 'and from its top edge to lines C and D.',
    ruler: 'At true size this ruler is 100 mm long.',
  },
  method: {offset: 'Enter offset', ruler: 'Use a ruler'},
  offsetTitle: 'Move the cross to the middle',
  offsetText:
    'Hold the test page over a label sheet, against the light. Which way must the cross move?',
  tryRuler:
    'Top row right but bottom row off? Your printer is shrinking the page. Choose “Use a ruler”.',
  rulerText: 'Put the ruler’s 0 on the paper’s edge, and read millimetres.',
  whichPage: 'Which correction does your page show?',
  reading: {
    left: 'Left edge to line {{letter}}',
    top: 'Top edge to line {{letter}}',
  },
  expected: 'A true print reads {{mm}} mm',
  notANumber: 'Enter millimetres, like 20.5',
  and: ' and ',
  slip: {
    centimetres: '{{letters}}: this looks like centimetres. 1 cm is 10 mm.',
    inches: '{{letters}}: this looks like inches. Use the ruler’s other side.',
    swapped: '{{letters}} look swapped. Check the letter beside each line.',
    'wrong-edge':
      '{{letters}} seems measured from the other side. Start at the {{edge}}.',
    'from-line':
      '{{letters}} seems measured from the other line. Start at the paper’s {{edge}}.',
    unexplained:
      '{{letters}} are too far out to correct. Measure again, and check the paper size and scale in the print dialog.',
  },
  uneven:
    'The width and height are out by different amounts, which is rare. Read B and D once more.',
  workedOut: 'Parchi worked out this correction',
  trueSize: 'Size stays at 100%',
  scaled: 'Prints at {{x}}% across and {{y}}% down',
  saveFor: 'Save for {{sheet}}',
  savedFor: 'Saved for {{sheet}}',
  nothingSaved: 'Measure the test page and save the correction first.',
  checkText:
    'To be sure, print the test page again. Each cross should now lie in the middle of its label.',
  printAgain: 'Print it again',
  measureAgain: 'Measure again',
  copy: 'Use for all {{paper}} sheets',
  copyTitle: 'Use for all {{paper}} sheets?',
  copyMessage:
    'A printer is off by the same amount on every sheet of one size. This replaces their own corrections.',
  copyConfirm: 'Use for all',
  copied: 'All {{paper}} sheets are aligned',
  reset: 'Reset this correction',
  resetTitle: 'Reset this correction?',
  resetMessage:
    'This sheet will print with no correction until you measure again.',
  resetConfirm: 'Reset',
};

const hi: typeof en = {
  title: 'अलाइनमेंट',
  step: {print: 'छापें', measure: 'नापें', check: 'जाँचें'},
  why: 'प्रिंटर थोड़ा इधर-उधर छापते हैं। एक टेस्ट पेज नाप लें, फिर इस शीट की हर छपाई ठीक जगह होगी।',
  howTitle: 'टेस्ट पेज ऐसे छापें',
  how: {
    paper: 'प्रिंटर में एक सादा काग़ज़ ({{paper}}) लगाएँ।',
    dialog: 'प्रिंट की सेटिंग में {{paper}}, पोर्ट्रेट और एक तरफ़ छपाई चुनें।',
    scale: 'साइज़ पूछे तो “Actual size” या 100% चुनें, “Fit to page” नहीं।',
    same: 'लेबल छापते समय भी यही सेटिंग रखें।',
  },
  printPage: 'टेस्ट पेज छापें',
  printFailed: 'टेस्ट पेज छप नहीं पाया। फिर से कोशिश करें।',
  page: {
    top: 'ऊपर',
    correction: 'सुधार: {{code}}',
    measureAcross: 'काग़ज़ के बाएँ किनारे से लाइन A और B तक नापें,',
    measureDown: 'और ऊपरी किनारे से लाइन C और D तक।',
    ruler: 'सही साइज़ में यह स्केल 100 mm का होता है।',
  },
  method: {offset: 'खुद खिसकाएँ', ruler: 'स्केल से नापें'},
  offsetTitle: 'क्रॉस को बीच में लाएँ',
  offsetText: 'टेस्ट पेज को लेबल शीट पर रखकर रोशनी में देखें। क्रॉस को किधर खिसकाना है?',
  tryRuler:
    'ऊपर की लाइन ठीक, पर नीचे की खिसकी हुई? प्रिंटर पेज छोटा कर रहा है। “स्केल से नापें” चुनें।',
  rulerText: 'स्केल का 0 काग़ज़ के किनारे पर रखें और मिलीमीटर (mm) पढ़ें।',
  whichPage: 'आपके पेज पर कौन-सा सुधार लिखा है?',
  reading: {
    left: 'बाएँ किनारे से लाइन {{letter}}',
    top: 'ऊपरी किनारे से लाइन {{letter}}',
  },
  expected: 'सही छपाई में {{mm}} mm आता है',
  notANumber: 'मिलीमीटर लिखें, जैसे 20.5',
  and: ' और ',
  slip: {
    centimetres: '{{letters}}: यह सेंटीमीटर लगता है। 1 cm में 10 mm होते हैं।',
    inches: '{{letters}}: यह इंच लगता है। स्केल की दूसरी तरफ़ से नापें।',
    swapped: '{{letters}} आपस में बदल गए लगते हैं। हर लाइन के पास का अक्षर देखें।',
    'wrong-edge': '{{letters}} उल्टी तरफ़ से नापा लगता है। {{edge}} से नापें।',
    'from-line': '{{letters}} दूसरी लाइन से नापा लगता है। काग़ज़ के {{edge}} से नापें।',
    unexplained:
      '{{letters}} में इतना फ़र्क़ सुधर नहीं सकता। दोबारा नापें, और प्रिंट की सेटिंग में काग़ज़ और साइज़ देख लें।',
  },
  uneven:
    'चौड़ाई और ऊँचाई में अलग-अलग फ़र्क़ है, जो कम ही होता है। B और D एक बार फिर नाप लें।',
  workedOut: 'नाप से यह सुधार निकला',
  trueSize: 'साइज़ 100% ही रहेगा',
  scaled: 'चौड़ाई {{x}}% और ऊँचाई {{y}}% छपेगी',
  saveFor: '{{sheet}} के लिए सेव करें',
  savedFor: '{{sheet}} के लिए सेव है',
  nothingSaved: 'पहले टेस्ट पेज नापकर सुधार सेव करें।',
  checkText:
    'पक्का करने के लिए टेस्ट पेज फिर छापें। अब हर क्रॉस अपने लेबल के बीच में आना चाहिए।',
  printAgain: 'फिर से छापें',
  measureAgain: 'फिर से नापें',
  copy: 'सभी {{paper}} शीट पर लगाएँ',
  copyTitle: 'सभी {{paper}} शीट पर लगाएँ?',
  copyMessage:
    'एक साइज़ की हर शीट पर प्रिंटर उतना ही खिसकता है। उनके अपने सुधार की जगह यह लग जाएगा।',
  copyConfirm: 'सब पर लगाएँ',
  copied: 'सभी {{paper}} शीट अलाइन हो गईं',
  reset: 'यह सुधार हटाएँ',
  resetTitle: 'यह सुधार हटाएँ?',
  resetMessage: 'दोबारा नापने तक यह शीट बिना सुधार के छपेगी।',
  resetConfirm: 'हटाएँ',
};

export const alignment = {en, hi};
