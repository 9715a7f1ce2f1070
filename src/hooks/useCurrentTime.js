import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in epoch milliseconds, updated every minute and on return to the foreground. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return currentTime;
}
