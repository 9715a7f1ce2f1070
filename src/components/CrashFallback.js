import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { EmptyState } from './ui/EmptyState';
import { ScrollScreen } from './ui/ScrollScreen';

/** Replaces the navigator after a render error. */
export function CrashFallback({ resetErrorBoundary }) {
  const { systemUi } = useServices();

  // An error in the first render occurs before the navigator hides the splash screen.
  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return (
    <ScrollScreen>
      <EmptyState
        title="Something went wrong"
        message="Everything you saved is still on this phone and will sync."
        actionLabel="Reopen Sunporch"
        onAction={() => resetErrorBoundary()}
      />
    </ScrollScreen>
  );
}
