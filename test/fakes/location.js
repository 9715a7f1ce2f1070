/** Location is denied until a test calls `grantPermission(address)`. */
export function createFakeLocation() {
  const location = {
    requestPermission: jest.fn(async () => false),
    getPosition: jest.fn(async () => ({ lat: 33.36, lng: -111.76 })),
    findAddress: jest.fn(async () => null),

    grantPermission(address = null) {
      location.requestPermission.mockResolvedValue(true);
      location.findAddress.mockResolvedValue(address);
      return location;
    },
  };
  return location;
}
