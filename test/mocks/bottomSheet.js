const {
  Fragment,
  createContext,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} = require('react');

const PortalContext = createContext(null);

function BottomSheetModalProvider({ children }) {
  const [contentsById, setContentsById] = useState({});
  return (
    <PortalContext value={setContentsById}>
      {children}
      {Object.entries(contentsById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Unlike the library's mock, this waits for present() and renders in a portal, as the modal does. */
function BottomSheetModal({ ref, children }) {
  const id = useId();
  const setContentsById = useContext(PortalContext);
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));

  useEffect(() => {
    const setContent = (content) => setContentsById((contents) => ({ ...contents, [id]: content }));
    setContent(isPresented && children);
    return () => setContent(null);
  }, [children, id, isPresented, setContentsById]);

  return null;
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider,
};
