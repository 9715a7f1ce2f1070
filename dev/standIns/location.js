const SAMPLE_ADDRESS = '1426 Larkspur Dr, Gilbert, AZ 85234';

/** Uses the browser's position if it is allowed. Every position is at one sample address. */
export const location = {
  async requestPermission() {
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    return permission.state === 'granted';
  },

  async getPosition() {
    const { coords } = await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },

  async findAddress() {
    if (!navigator.onLine) {
      throw new Error('Reverse geocoding requires a network connection');
    }
    return SAMPLE_ADDRESS;
  },
};
