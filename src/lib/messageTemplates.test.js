import {
  countSmsSegments,
  fillPlaceholders,
  findUnknownPlaceholder,
  insertPlaceholder,
  splitTemplate,
} from './messageTemplates';

describe('countSmsSegments', () => {
  it.each([
    ['160 GSM characters', 'a'.repeat(160), 1],
    ['161 GSM characters', 'a'.repeat(161), 2],
    ['100 characters with a curly apostrophe', `${'a'.repeat(99)}’`, 1],
    ['100 characters with an emoji', `${'a'.repeat(99)}🌞`, 2],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countSmsSegments(text)).toBe(expectedCount);
  });
});

describe('findUnknownPlaceholder', () => {
  it.each([
    ['Hi {firstName}, {repName} here', undefined],
    ['Hi {lastName}', '{lastName}'],
    ['Hi {{firstName}}', '{{firstName}}'],
  ])('checks "%s"', (template, expectedPlaceholder) => {
    expect(findUnknownPlaceholder(template)).toBe(expectedPlaceholder);
  });
});

describe('insertPlaceholder', () => {
  it.each([
    ['', { start: 0, end: 0 }, '{firstName}'],
    ['Hi!', { start: 2, end: 2 }, 'Hi {firstName}!'],
    ['Hi Ana!', { start: 3, end: 6 }, 'Hi {firstName}!'],
  ])('inserts into "%s" at %o', (template, selection, expectedTemplate) => {
    expect(insertPlaceholder(template, '{firstName}', selection)).toBe(expectedTemplate);
  });
});

describe('fillPlaceholders', () => {
  it('does not expand a placeholder inside a name', () => {
    const names = { firstName: '{repName}', repName: '$&' };

    expect(fillPlaceholders('{firstName} {repName}', names)).toBe('{repName} $&');
  });
});

describe('splitTemplate', () => {
  it('marks only known placeholders', () => {
    expect(splitTemplate('{firstName} {city}')).toEqual([
      { text: '{firstName}', isPlaceholder: true },
      { text: ' ', isPlaceholder: false },
      { text: '{city}', isPlaceholder: false },
    ]);
  });
});
