import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type {TextRecognizer} from '@/shared/device/textRecognizer';
import {linesInReadingOrder} from './readingOrder';

export const textRecognizer: TextRecognizer = {
  async recognize(imageUri) {
    // The Devanagari model reads Latin too.
    const {blocks} = await TextRecognition.recognize(
      imageUri,
      TextRecognitionScript.DEVANAGARI,
    );
    return linesInReadingOrder(blocks).join('\n');
  },
};
