const LOCALE = 'en-US';
const CURRENCY_OPTIONS = { style: 'currency', currency: 'USD' };

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });
const exactCurrencyFormat = new Intl.NumberFormat(LOCALE, CURRENCY_OPTIONS);
const wholeCurrencyFormat = new Intl.NumberFormat(LOCALE, {
  ...CURRENCY_OPTIONS,
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

// Hermes on iOS does not implement Intl's compact notation.
const COMPACT_UNITS = [
  { minimum: 999_500_000, divisor: 1e9, suffix: 'B' },
  { minimum: 999_500, divisor: 1e6, suffix: 'M' },
  { minimum: 999.5, divisor: 1e3, suffix: 'K' },
];

export const MISSING_VALUE = '—';

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Formats 31400 as "$31,400" and 31400.5 as "$31,400.50". */
export function formatCurrency(amount) {
  return (Number.isInteger(amount) ? wholeCurrencyFormat : exactCurrencyFormat).format(amount);
}

export function formatExactCurrency(amount) {
  return exactCurrencyFormat.format(amount);
}

/** Formats 1250 as "1.3K" and 286400 as "286K". */
export function formatCompactNumber(value) {
  const unit = COMPACT_UNITS.find(({ minimum }) => value >= minimum);
  if (!unit) return String(Math.round(value));
  const scaledValue = value / unit.divisor;
  return `${Number(scaledValue.toFixed(scaledValue < 100 ? 1 : 0))}${unit.suffix}`;
}

export function formatCompactCurrency(amount) {
  return `$${formatCompactNumber(amount)}`;
}

/** Formats the ratio 0.033 as "3.3%". */
export function formatPercent(ratio, maximumFractionDigits = 1) {
  if (ratio === null) return MISSING_VALUE;
  return `${Number((ratio * 100).toFixed(maximumFractionDigits))}%`;
}

export function formatKilowatts(kilowatts) {
  return `${formatNumber(kilowatts)} kW`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
