// Runs before each Jest file.

const { configure } = require('@testing-library/react-native');

require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 15_000 });

// The cache keeps unused answers on minute-long timers, which would hold Jest open.
const timers = [];
const setRealTimeout = global.setTimeout;
global.setTimeout = (...args) => {
  const timer = setRealTimeout(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(clearTimeout));

// Every sheet says this under Jest, where no view has a native handle.
const warn = console.warn;
console.warn = (message, ...rest) => {
  if (!String(message).includes('scrollable node handle'))
    warn(message, ...rest);
};
