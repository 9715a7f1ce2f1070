import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, ...textFieldProps }) {
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      role="searchbox"
      icon="search"
      isLabelHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value !== '' && clearButton}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.sm },
});
