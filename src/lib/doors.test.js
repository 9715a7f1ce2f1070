import { findLeadAtExactAddress, findRecordsAtAddress } from './doors';

describe('findRecordsAtAddress', () => {
  it.each([
    ['1426 Larkspur Dr', '1426 LARKSPUR DRIVE.'],
    ['92 W Alder St', '92 West Alder Street, Gilbert, AZ 85234'],
    ['12 Oak St Apt 4', '12 Oak St, #4'],
    ['12 Oak St Unit 4, Mesa', '12 oak street apt. 4 mesa az 85201'],
    ['1426 Larkspur', '1426 Larkspur Dr'],
    ['12 Oak St, Phoenix, AZ 85201', '12 Oak St, Mesa, AZ 85201-1234'],
    ['7 N St Andrews Ct', '7 North Saint Andrews Court'],
    ['12-B Cañon Ridge Ln', '12B Canon Rdg Lane'],
  ])('matches %j with %j', (firstAddress, secondAddress) => {
    expect(findRecordsAtAddress([{ address: secondAddress }], firstAddress)).toHaveLength(1);
    expect(findRecordsAtAddress([{ address: firstAddress }], secondAddress)).toHaveLength(1);
  });

  it.each([
    ['142 Larkspur Dr', '1426 Larkspur Dr'],
    ['12 Oak St', '12 Oak Ave'],
    ['12 N Oak St', '12 S Oak St'],
    ['12 Oak St NW', '12 Oak St SE'],
    ['12 Oak St Apt 4', '12 Oak St Apt 5'],
    ['12 County Rd 7', '12 County Rd 8'],
    ['12 Oak St, Mesa', '12 Oak St, Tempe, AZ'],
    ['12 Oak St, Mesa, AZ 85201', '12 Oak St, Mesa, AZ 85202'],
    ['Oak St', 'Oak St'],
    ['', ''],
  ])('distinguishes %j from %j', (firstAddress, secondAddress) => {
    expect(findRecordsAtAddress([{ address: secondAddress }], firstAddress)).toEqual([]);
  });
});

describe('findLeadAtExactAddress', () => {
  const lead = { address: '12 W Oak St, Mesa' };

  it.each([
    ['12 West Oak Street', lead],
    ['12 W Oak St, Mesa, AZ 85201', lead],
    ['12 W Oak', undefined],
    ['12 W Oak St Rear', undefined],
    ['12 W Oak St, Tempe', undefined],
  ])('for %j returns %j', (address, expectedLead) => {
    expect(findLeadAtExactAddress([lead], address)).toBe(expectedLead);
  });

  it('returns undefined when two leads match', () => {
    const leads = [lead, { address: '12 W Oak St, Tempe' }];

    expect(findLeadAtExactAddress(leads, '12 W Oak St')).toBeUndefined();
  });
});
