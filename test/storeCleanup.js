import { baseApi } from '../src/api/baseApi';

const renderedStores = [];

// Unmounting starts RTK Query's 60-second cache timers, which would keep Jest from exiting.
afterEach(() => {
  renderedStores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState()));
});

export function registerStoreCleanup(store) {
  renderedStores.push(store);
}
