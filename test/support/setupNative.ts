jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The stock mock lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Calls the listeners newest first until one handles the event, as Android's BackHandler does.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const listeners = [];
  const BackHandler = {
    addEventListener(_eventName, listener) {
      listeners.unshift(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    },
    mockPressBack: () => void [...listeners].some((listener) => listener()),
  };
  return { __esModule: true, default: BackHandler };
});

// A warning from React or a library fails the test that caused it, unless that test mocks the console.
const consoleMessages = [];
console.error = console.warn = (...args) => void consoleMessages.push(args);
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
