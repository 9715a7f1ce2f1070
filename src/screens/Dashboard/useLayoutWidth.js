import { useState } from 'react';

/** `width` is 0 until the view that receives `onLayout` is measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
