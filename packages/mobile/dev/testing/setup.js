// Runs before each Jest file.

const { configure } = require('@testing-library/react-native');

require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 15_000 });

// The whole app runs, so lists and background work also render between a
// test's steps, as they do on a phone.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// React takes a stack trace for each element and the time for each render.
// Jest would keep a hundred frames of the one, and every call of the other.
Error.stackTraceLimit = 8;
performance.now = Date.now;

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
