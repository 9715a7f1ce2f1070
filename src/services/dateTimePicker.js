import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

/** iOS renders its picker inside the form; Android presents a system dialog. */
export const dateTimePicker = {
  InlinePicker: DateTimePicker,
  openDialog: (options) => DateTimePickerAndroid.open(options),
};
