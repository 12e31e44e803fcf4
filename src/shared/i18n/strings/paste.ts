const en = {
  title: 'Paste an address',
  message: 'Customer’s message',
  placeholder: 'Paste or type the customer’s message here',
  hint: 'Paste the whole message, or several at once. Greetings and chatter are left out.',
  scanHint: 'Read from a picture. Check the digits against it.',
  scanAgain: 'Scan again',
  undo: 'Undo',
  redo: 'Redo',
  parse: 'Parse',
  fromClipboard: 'Paste what I copied',
  problem: {
    'no-address':
      'No address found in this text. It needs a street, a town or a PIN code.',
    'too-long':
      'This text is too long. Paste at most {{max, number}} characters at a time.',
    'nothing-copied':
      'Nothing is copied. Copy the customer’s message first, or type it above.',
    'scan-failed':
      'The picture could not be read. Scan again, or type the address above.',
    'scan-empty':
      'No text found in the picture. Scan again in good light, or type the address above.',
  },
  severalFound: '{{found}} addresses found',
  andMore: 'and {{more}} more',
  reviewEach: 'Review them in turn',
  treatAsOne: 'Treat as one address',
};

const hi: typeof en = {
  title: 'पता पेस्ट करें',
  message: 'ग्राहक का मैसेज',
  placeholder: 'ग्राहक का मैसेज यहाँ पेस्ट करें या लिखें',
  hint: 'पूरा मैसेज पेस्ट करें, चाहें तो कई एक साथ। नमस्ते और बाकी बातें नहीं छपेंगी।',
  scanHint: 'यह फ़ोटो से पढ़ा गया है। अंक फ़ोटो से मिला लें।',
  scanAgain: 'फिर स्कैन करें',
  undo: 'पहले जैसा करें',
  redo: 'दोबारा करें',
  parse: 'पता निकालें',
  fromClipboard: 'कॉपी किया मैसेज पेस्ट करें',
  problem: {
    'no-address': 'इसमें कोई पता नहीं मिला। गली, शहर या पिन कोड होना चाहिए।',
    'too-long': 'यह बहुत लंबा है। एक बार में {{max, number}} अक्षर तक पेस्ट करें।',
    'nothing-copied': 'कुछ कॉपी नहीं है। पहले ग्राहक का मैसेज कॉपी करें, या ऊपर लिखें।',
    'scan-failed': 'फ़ोटो पढ़ी नहीं जा सकी। फिर से स्कैन करें, या पता ऊपर लिखें।',
    'scan-empty':
      'फ़ोटो में कुछ लिखा नहीं मिला। अच्छी रोशनी में फिर से स्कैन करें, या पता ऊपर लिखें।',
  },
  severalFound: '{{found}} पते मिले',
  andMore: '{{more}} और',
  reviewEach: 'एक-एक करके जाँचें',
  treatAsOne: 'इसे एक ही पता मानें',
};

export const paste = {en, hi};
