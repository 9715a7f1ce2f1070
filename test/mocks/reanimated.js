const { useState } = require('react');
const reanimatedMock = require('react-native-reanimated/mock');

/** The library's mock returns a new shared value on every render; the real hook does not. */
function useSharedValue(initialValue) {
  const [sharedValue] = useState(reanimatedMock.useSharedValue(initialValue));
  return sharedValue;
}

module.exports = {
  ...reanimatedMock,
  __esModule: true,
  useSharedValue,
  useFrameCallback: jest.fn(),
  useReducedMotion: () => false,
};
