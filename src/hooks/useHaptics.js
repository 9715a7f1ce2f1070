import { useServices } from './useServices';

export function useHaptics() {
  return useServices().haptics;
}
