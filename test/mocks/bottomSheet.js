const { useImperativeHandle, useState } = require('react');

/** The library's mock always renders its children; this one waits for present(). */
function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? children : null;
}

module.exports = { ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal };
