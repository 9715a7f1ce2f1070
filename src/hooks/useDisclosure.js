import { useCallback, useState } from 'react';

/** Holds a sheet's visibility and the value that it was last opened with. */
export function useDisclosure() {
  const [state, setState] = useState({ visible: false, value: undefined });
  const open = useCallback((value) => setState({ visible: true, value }), []);
  const close = useCallback(() => setState((current) => ({ ...current, visible: false })), []);
  return { ...state, open, close };
}
