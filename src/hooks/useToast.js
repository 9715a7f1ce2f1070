import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({message, tone?, actionLabel?, onAction?})`. */
export function useToast() {
  return useContext(ToastContext);
}
