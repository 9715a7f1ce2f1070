import { createContext, useContext, useEffect } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({message, tone?, actionLabel?, onAction?})`. */
export function useToast() {
  return useContext(ToastContext);
}

/** Hides the current toast when the caller mounts, so that it covers none of the new controls. */
export function useToastDismissal() {
  const setToast = useToast();
  useEffect(() => {
    setToast(null);
  }, [setToast]);
}
