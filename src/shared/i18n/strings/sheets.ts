const en = {
  size: '{{width}} × {{height}} mm',
  perSheet: '{{labels}} per sheet',
  wholePage: '{{paper}} page',
  paper: {A4: 'A4', A5: 'A5', '4x6': '4 × 6 in', custom: '{{size}} page'},
  sameSizeAs: 'same size as {{brands}}',
  otherMakes_one: '{{count}} other make of {{labels}}',
  otherMakes_other: '{{count}} other makes of {{labels}}',
  section: {
    custom: 'Your sheets',
    labels: 'A4 label sheets',
    stickers: 'Small stickers, for a name or a note',
    wholePage: 'One label a page',
  },
  offset: {
    x: 'X offset',
    y: 'Y offset',
    left: 'Moves print {{mm}} mm left',
    right: 'Moves print {{mm}} mm right',
    up: 'Moves print {{mm}} mm up',
    down: 'Moves print {{mm}} mm down',
    none: {x: 'No move left or right', y: 'No move up or down'},
  },
  aligned: 'Aligned',
  notAligned: 'Not aligned',
  crowded:
    'This correction takes the print very near the paper’s {{where}}. A printer may cut it off or shrink the page, so try plain paper first.',
  edge: {
    left: 'left edge',
    right: 'right edge',
    top: 'top edge',
    bottom: 'bottom edge',
    several: 'edges',
  },
};

const hi: typeof en = {
  size: '{{width}} × {{height}} mm',
  perSheet: '{{labels}} लेबल की शीट',
  wholePage: '{{paper}} पेज',
  paper: {A4: 'A4', A5: 'A5', '4x6': '4 × 6 इंच', custom: '{{size}} पेज'},
  sameSizeAs: '{{brands}} जितना साइज़',
  otherMakes_one: '{{labels}} लेबल में {{count}} और ब्रांड',
  otherMakes_other: '{{labels}} लेबल में {{count}} और ब्रांड',
  section: {
    custom: 'आपकी शीटें',
    labels: 'A4 लेबल शीट',
    stickers: 'छोटे स्टिकर, नाम या नोट के लिए',
    wholePage: 'एक पेज पर एक लेबल',
  },
  offset: {
    x: 'दाएँ-बाएँ (X)',
    y: 'ऊपर-नीचे (Y)',
    left: 'छपाई {{mm}} mm बाएँ खिसकेगी',
    right: 'छपाई {{mm}} mm दाएँ खिसकेगी',
    up: 'छपाई {{mm}} mm ऊपर खिसकेगी',
    down: 'छपाई {{mm}} mm नीचे खिसकेगी',
    none: {x: 'दाएँ-बाएँ कोई बदलाव नहीं', y: 'ऊपर-नीचे कोई बदलाव नहीं'},
  },
  aligned: 'अलाइन है',
  notAligned: 'अलाइन नहीं',
  crowded:
    'इस सुधार से छपाई काग़ज़ के {{where}} के बहुत पास आ जाती है। प्रिंटर उसे काट सकता है या पेज छोटा कर सकता है, इसलिए पहले सादे काग़ज़ पर देख लें।',
  edge: {
    left: 'बाएँ किनारे',
    right: 'दाएँ किनारे',
    top: 'ऊपरी किनारे',
    bottom: 'निचले किनारे',
    several: 'किनारों',
  },
};

export const sheets = {en, hi};
