import { formatRateInput, optionalRateSchema, rateSchema } from './commissionRate';

describe.each([
  ['', null],
  ['0', 0],
  ['7', 0.07],
  ['12.35', 0.1235],
  ['8.125', 0.08125],
  ['100', 1],
])('the percentage "%s"', (text, rate) => {
  it(`is parsed as ${rate}`, () => {
    expect(optionalRateSchema.parse(text)).toBe(rate);
  });

  it(`is formatted from ${rate}`, () => {
    expect(formatRateInput(rate)).toBe(text);
  });
});

describe('rateSchema', () => {
  it('accepts a percent sign', () => {
    expect(rateSchema.parse('10%')).toBe(0.1);
  });

  it.each(['', '-1', '100.01', 'ten'])('rejects "%s"', (text) => {
    expect(rateSchema.safeParse(text).success).toBe(false);
  });
});
