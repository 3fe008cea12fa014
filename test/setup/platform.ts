import { format } from 'node:util';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// React Native's own mock never calls `onDismiss`, which iOS calls after a modal's dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent, useRef } = require('react');
  function Modal(props) {
    const wasVisible = useRef(false);
    const notifyDismissed = useEffectEvent(() => props.onDismiss?.());
    useEffect(() => {
      if (wasVisible.current && !props.visible) notifyDismissed();
      wasVisible.current = props.visible;
    }, [props.visible]);
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

let consoleMessages = [];

beforeEach(() => {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  AppState.emitChange = (status) => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  };

  consoleMessages = [];
  console.warn = console.error = (...values) => consoleMessages.push(format(...values));
});

// Any console warning or error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
