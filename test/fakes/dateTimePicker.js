import { act, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

export function createFakeDateTimePicker() {
  const openDialog = jest.fn();

  /** Chooses `value` in the picker that is open: the dialog on Android, the inline view on iOS. */
  function chooseValue(value) {
    const pickerProps =
      Platform.OS === 'android'
        ? openDialog.mock.lastCall[0]
        : screen.getByLabelText(/ picker$/).props;
    return act(async () => pickerProps.onValueChange({}, value));
  }

  return { InlinePicker: View, openDialog, chooseValue };
}
