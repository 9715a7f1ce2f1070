import { buildImportBatch, parseImportRow, remapColumn } from './importRows';

function parseFields(textsByField) {
  const columnMapping = Object.fromEntries(
    Object.keys(textsByField).map((field, index) => [field, index]),
  );
  return parseImportRow(Object.values(textsByField), columnMapping);
}

describe('parseImportRow', () => {
  it.each([
    [{ firstName: 'Ana', lastName: 'Ruiz' }, { name: 'Ana Ruiz' }],
    [{ phone: '(480) 555-0142' }, { phone: '+14805550142', smsConsent: false }],
    [{ phone: '', alternatePhone: '480.555.0117' }, { phone: '+14805550117' }],
    [
      { dealValue: '$30,000.50', systemKw: '8.415 kW' },
      { dealValue: 30000.5, systemKw: 8.415 },
    ],
    [{ stage: 'APPOINTMENT SET' }, { stage: 'appointment_set', note: '' }],
    [{ stage: 'closedwon' }, { stage: 'signed' }],
    [{ stage: 'Not Interested' }, { stage: 'lost', lostReason: 'Not Interested' }],
    [{ stage: 'Go Back' }, { stage: 'knocked', note: 'Status in the imported file: Go Back' }],
    [
      { phone: 'N/A', email: '-' },
      { phone: null, email: '' },
    ],
    [{ source: 'Inbound Call' }, { source: 'inbound_call' }],
    [
      { optedOutSms: 'TRUE', optedOutEmail: 'No' },
      { optedOutSms: true, optedOutEmail: false },
    ],
  ])('converts %j', (texts, expected) => {
    expect(parseFields(texts).lead).toMatchObject(expected);
  });

  it.each([
    [{ houseNumber: '12', address: 'Oak St', city: 'Mesa', state: 'AZ' }, '12 Oak St, Mesa, AZ'],
    [{ houseNumber: '12', address: '12 Oak St' }, '12 Oak St'],
    [{ address: '12 Oak St', unit: '4B' }, '12 Oak St #4B'],
    [{ address: '12 Oak St, Mesa', unit: 'Apt 4' }, '12 Oak St Apt 4, Mesa'],
    [{ address: '12 Oak St, Mesa, AZ', city: 'Mesa' }, '12 Oak St, Mesa, AZ'],
    [
      { address: '12 Oak St, Rear', city: 'Mesa', postalCode: '85201' },
      '12 Oak St, Rear, Mesa, 85201',
    ],
    [{ address: '12 Oak St', state: 'MA', postalCode: '2134' }, '12 Oak St, MA 02134'],
    [{ address: '', city: 'Mesa' }, ''],
  ])('builds the address of %j', (texts, expected) => {
    expect(parseFields(texts).lead.address).toBe(expected);
  });

  it.each([
    [{ phone: '555-0199' }, 'Phone “555-0199”'],
    [{ phone: '4.80555E+09' }, 'Phone “4.80555E+09”'],
    [{ dealValue: '30.000,50' }, 'Deal value “30.000,50”'],
    [{ optedOutSms: 'maybe' }, 'Text opt-out “maybe”: Use Yes or No.'],
    [{ name: 'a'.repeat(121) }, '120 characters or fewer'],
  ])('rejects %j with its field and value', (texts, expectedReason) => {
    expect(parseFields(texts).reason).toContain(expectedReason);
  });
});

describe('buildImportBatch', () => {
  function buildBatch(rows, startIndex = 0) {
    const preview = { rows, rowNumbers: rows.map((_, index) => index + 2) };
    return buildImportBatch(preview, { phone: 0, note: 1 }, startIndex);
  }

  it.each([
    [0, 200],
    [200, 250],
  ])('continues from index %d to %d', (startIndex, expectedEndIndex) => {
    expect(buildBatch(Array(250).fill(['4805550142']), startIndex).endIndex).toBe(expectedEndIndex);
  });

  it('keeps a batch of long notes under the 1 MB request limit', () => {
    const { rows } = buildBatch(Array(200).fill(['4805550142', '家'.repeat(5000)]));

    expect(Buffer.byteLength(JSON.stringify(rows))).toBeLessThan(1_000_000);
  });

  it('separates rejected rows by their row number', () => {
    expect(buildBatch([['4805550142'], ['555']])).toMatchObject({
      rows: [{ rowNumber: 2 }],
      rejectedRows: [{ rowNumber: 3 }],
    });
  });
});

describe('remapColumn', () => {
  it.each([
    [0, 'note', { note: 0, phone: 1 }],
    [2, 'phone', { name: 0, phone: 2 }],
    [1, null, { name: 0 }],
  ])('maps column %d to %s', (columnIndex, field, expected) => {
    expect(remapColumn({ name: 0, phone: 1 }, columnIndex, field)).toEqual(expected);
  });
});
