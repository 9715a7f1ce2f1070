import { TextInput } from 'react-native';

// On a phone, inputs have no focus ring, a multiline input grows with its text, and scroll
// indicators take no space. A covered screen also keeps its layout: under `display: none`,
// FlashList measures its rows as 0 points high and mounts all of them.
const PHONE_STYLES = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** The browser scrolls a sheet's clipped container to an input that is focused during its entry. */
function resetSheetContainerScroll({ target }) {
  const isClipped = target !== document && getComputedStyle(target).overflowY === 'hidden';
  if (isClipped && target.querySelector('[role=dialog]')) target.scrollTop = 0;
}

/** Handles the differences between react-native-web and React Native that affect the app. */
export function configureBrowserPreview() {
  // BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has its old name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);

  document.addEventListener('scroll', resetSheetContainerScroll, { capture: true });
}
