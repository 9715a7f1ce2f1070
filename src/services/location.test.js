const mockLocationModule = {
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
};
jest.mock('expo-location', () => mockLocationModule);

let location;

// The adapter holds state for one app launch.
beforeEach(() => {
  jest.isolateModules(() => ({ location } = require('./location')));
});

it.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 1],
  [{ status: 'denied', granted: false, canAskAgain: true }, 1],
  [{ status: 'denied', granted: false, canAskAgain: false }, 0],
  [{ status: 'granted', granted: true, canAskAgain: true }, 0],
])('with the permission %j, two requests show %i prompts', async (permission, expectedCount) => {
  mockLocationModule.getForegroundPermissionsAsync.mockResolvedValue(permission);

  await location.requestPermission();
  await location.requestPermission();

  expect(mockLocationModule.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

function getPositionWithAccuracy(accuracy) {
  const coords = { latitude: 33.36, longitude: -111.76, accuracy };
  mockLocationModule.getCurrentPositionAsync.mockResolvedValue({ coords });
  return location.getPosition();
}

it('returns a precise position', async () => {
  await expect(getPositionWithAccuracy(12)).resolves.toEqual({ lat: 33.36, lng: -111.76 });
});

it('rejects an approximate position', async () => {
  await expect(getPositionWithAccuracy(2000)).rejects.toThrow('got 2000');
});
