const { useState } = require('react');
const reanimatedMock = require('react-native-reanimated/mock');

/** The library's mocks return a new object on every render; the real hooks do not. */
function stabilizeHook(useMockHook) {
  return function useStableHook(argument) {
    const [firstResult] = useState(useMockHook(argument));
    return firstResult;
  };
}

module.exports = {
  ...reanimatedMock,
  __esModule: true,
  useAnimatedRef: stabilizeHook(reanimatedMock.useAnimatedRef),
  useDerivedValue: stabilizeHook(reanimatedMock.useDerivedValue),
  useSharedValue: stabilizeHook(reanimatedMock.useSharedValue),
  useFrameCallback: jest.fn(),
  useReducedMotion: () => false,
};
