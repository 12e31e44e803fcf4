const en = {
  title: 'Scan an address',
  hint: 'Fit the whole address in the frame',
  capture: 'Take photo',
  pick: 'Pick an image',
  pickInstead: 'Pick image instead',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  starting: 'Opening the camera…',
  reading: 'Reading the address…',
  denied: {
    title: 'Parchi cannot use the camera',
    text: 'Allow the camera in your phone’s settings to scan an address. The photo is read on this phone and then deleted.',
  },
  noCamera: {
    title: 'The camera did not start',
    text: 'This phone has no camera, or another app is using it. You can still read a photo or a screenshot.',
  },
};

const hi: typeof en = {
  title: 'पता स्कैन करें',
  hint: 'पूरा पता फ़्रेम के अंदर रखें',
  capture: 'फ़ोटो लें',
  pick: 'गैलरी से फ़ोटो चुनें',
  pickInstead: 'गैलरी से फ़ोटो चुनें',
  torchOn: 'टॉर्च जलाएँ',
  torchOff: 'टॉर्च बंद करें',
  starting: 'कैमरा खुल रहा है…',
  reading: 'पता पढ़ा जा रहा है…',
  denied: {
    title: 'कैमरे की अनुमति नहीं है',
    text: 'पता स्कैन करने के लिए फ़ोन की सेटिंग में कैमरे की अनुमति दें। फ़ोटो इसी फ़ोन में पढ़कर मिटा दी जाती है।',
  },
  noCamera: {
    title: 'कैमरा चालू नहीं हुआ',
    text: 'इस फ़ोन में कैमरा नहीं है, या कोई दूसरा ऐप उसे चला रहा है। फ़ोटो या स्क्रीनशॉट से पता फिर भी पढ़ सकते हैं।',
  },
};

export const scan = {en, hi};
