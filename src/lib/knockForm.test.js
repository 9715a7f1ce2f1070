import { buildKnockFields, buildKnockFormValues, knockFormSchema } from './knockForm';

function buildFields(overrides) {
  return buildKnockFields(
    knockFormSchema.parse({ ...buildKnockFormValues('12 Oak St'), ...overrides }),
  );
}

describe('buildKnockFields', () => {
  it.each([
    ['maybe', null, true],
    ['not_interested', null, false],
    ['not_interested', true, true],
    ['interested', false, false],
  ])('resolves interest %s with smsConsent %s to %s', (interest, smsConsent, expected) => {
    expect(buildFields({ interest, smsConsent }).smsConsent).toBe(expected);
  });

  it('keeps the contact details of a Not home knock in its note', () => {
    const overrides = { interest: 'not_home', name: 'Ruiz', phone: '4805550142', note: 'Dog' };

    expect(buildFields(overrides).note).toBe('Ruiz · (480) 555-0142 · Dog');
  });
});
