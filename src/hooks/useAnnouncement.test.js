import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../components/ui/Banner';
import { ErrorBanner } from '../components/ui/ErrorBanner';
import { FieldMessage } from '../components/ui/FieldMessage';

it.each([
  [FieldMessage, { error: 'Enter an address.' }, ['Enter an address.']],
  [FieldMessage, { hint: 'Optional' }, []],
  [ErrorBanner, { title: 'Paused.', message: 'Try again.' }, ['Paused. Try again.']],
  [Banner, { message: 'First visit to this door' }, []],
])('%p with %j announces %j', (Component, props, expectedMessages) => {
  render(<Component {...props} />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(expectedMessages);
});
