import {useState} from 'react';
import {useIsFocused} from '@react-navigation/native';

/**
 * The value as it last was while this screen was in view. A drawer screen stays
 * mounted, and its long list must not be worked out again behind every save.
 */
export function useWhileFocused<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  if (useIsFocused() && shown !== value) {
    setShown(value);
  }
  return shown;
}
