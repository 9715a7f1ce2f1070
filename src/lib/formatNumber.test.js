import { formatCompactCurrency, formatCount, formatCurrency, formatPercent } from './formatNumber';

it.each([
  [0, '$0'],
  [31400, '$31,400'],
  [31400.5, '$31,400.50'],
])('formatCurrency(%p) is %p', (amount, expected) => {
  expect(formatCurrency(amount)).toBe(expected);
});

it.each([
  [950, '$950'],
  [31400, '$31.4K'],
  [286400, '$286K'],
  [999600, '$1M'],
  [2_400_000_000, '$2.4B'],
])('formatCompactCurrency(%p) is %p', (amount, expected) => {
  expect(formatCompactCurrency(amount)).toBe(expected);
});

it.each([
  [null, undefined, '—'],
  [0, undefined, '0%'],
  [0.0328, undefined, '3.3%'],
  [1.5, undefined, '150%'],
  [0.08125, 4, '8.125%'],
])('formatPercent(%p, %p) is %p', (ratio, fractionDigits, expected) => {
  expect(formatPercent(ratio, fractionDigits)).toBe(expected);
});

it.each([
  [0, '0 leads'],
  [1, '1 lead'],
  [1200, '1,200 leads'],
])('formatCount(%p) is %p', (count, expected) => {
  expect(formatCount(count, 'lead')).toBe(expected);
});
