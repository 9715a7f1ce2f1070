import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';

const LOOKUP_TIMEOUT_MS = 3000;
// An older position may be from another street.
const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

/** Resolves to null if `promise` rejects or times out: a knock never depends on location. */
function resolveBeforeTimeout(promise) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOOKUP_TIMEOUT_MS);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/**
 * Tracks the phone's position and looks up its address.
 * `status` describes the lookup: 'idle', 'locating', 'found', 'failed' or 'denied'.
 */
export function useDoorLocation({ isAddressNeeded, onAddressFound }) {
  const { location } = useServices();
  const [status, setStatus] = useState(isAddressNeeded ? 'locating' : 'idle');
  const lastReadingRef = useRef(null);

  const updatePosition = useCallback(async () => {
    const position = await location.getPosition();
    lastReadingRef.current = { position, time: Date.now() };
    return position;
  }, [location]);

  useEffect(() => {
    if (status !== 'locating') return undefined;
    let isCancelled = false;

    async function lookUpAddress() {
      // The timeout starts after the permission prompt, which waits for the user.
      const isAllowed = await location.requestPermission();
      const address =
        isAllowed && (await resolveBeforeTimeout(updatePosition().then(location.findAddress)));
      if (isCancelled) return;
      if (address) {
        onAddressFound(address);
        setStatus('found');
      } else {
        setStatus(isAllowed ? 'failed' : 'denied');
      }
    }

    lookUpAddress();
    return () => {
      isCancelled = true;
    };
  }, [status, location, updatePosition, onAddressFound]);

  const refreshPosition = useCallback(async () => {
    if (await location.requestPermission()) {
      await resolveBeforeTimeout(updatePosition());
    }
  }, [location, updatePosition]);

  function getRecentPosition() {
    const reading = lastReadingRef.current;
    return reading && Date.now() - reading.time < MAX_POSITION_AGE_MS ? reading.position : null;
  }

  return {
    status,
    startLookup: () => setStatus('locating'),
    cancelLookup: () => setStatus((current) => (current === 'denied' ? current : 'idle')),
    refreshPosition,
    getRecentPosition,
  };
}
