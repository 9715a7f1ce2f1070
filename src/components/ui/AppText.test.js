import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { AppText } from './AppText';

it.each([
  [false, TYPOGRAPHY.body.lineHeight],
  [true, undefined],
])('with adjustsFontSizeToFit %p has the line height %p', (isAdjusted, expectedLineHeight) => {
  render(<AppText adjustsFontSizeToFit={isAdjusted}>Pipeline</AppText>);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('Pipeline').props.style);
  expect(lineHeight).toBe(expectedLineHeight);
});
