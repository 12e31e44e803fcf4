import {configure} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

// Only the libraries' own test set-ups. Parchi's device code is handed in, never mocked.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// On a cold run, a wait may include compiling a library that loads on first use.
configure({asyncUtilTimeout: 60_000});
setUpTests();
configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The sheet library looks for a native scroll view, which no test has.
const {warn} = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    warn(message, ...details);
  }
};
