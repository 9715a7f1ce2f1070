import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../../hooks/useToast';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function getToastDuration({ tone = 'success', actionLabel }) {
  return tone === 'success' && !actionLabel ? SHORT_DURATION_MS : LONG_DURATION_MS;
}

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), getToastDuration(toast));
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runToastAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onAction={runToastAction} />}
    </ToastContext>
  );
}
