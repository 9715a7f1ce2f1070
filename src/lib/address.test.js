import {
  formatAddress,
  getShortAddress,
  joinAddress,
  splitAddress,
  splitStreetLine,
} from './address';

describe('splitAddress', () => {
  it.each([
    ['1426 Larkspur Dr, Gilbert, AZ 85234', '1426 Larkspur Dr', 'Gilbert, AZ 85234'],
    ['12 Oak St, Apt 4, Mesa', '12 Oak St, Apt 4', 'Mesa'],
    ['12 Oak St, Sterling, VA', '12 Oak St', 'Sterling, VA'],
    ['12 Oak St\nMesa', '12 Oak St', 'Mesa'],
    [' 12 Oak St ', '12 Oak St', ''],
    ['', '', ''],
  ])('splits %j', (address, streetLine, locality) => {
    expect(splitAddress(address)).toEqual({ streetLine, locality });
  });
});

describe('joinAddress', () => {
  it.each([
    ['12 Oak St', 'Mesa, AZ', '12 Oak St, Mesa, AZ'],
    ['12 Oak St ', ' ', '12 Oak St'],
    ['12 Oak St, Tempe', 'Mesa, AZ', '12 Oak St, Tempe'],
  ])('joins %j and %j', (streetLine, locality, expected) => {
    expect(joinAddress({ streetLine, locality })).toBe(expected);
  });
});

describe('formatAddress', () => {
  it('omits missing components', () => {
    const components = { houseNumber: '12', street: 'Oak St', city: null, postalCode: '85201' };

    expect(formatAddress(components)).toBe('12 Oak St, 85201');
  });
});

describe('getShortAddress', () => {
  it('drops the state and the ZIP code', () => {
    expect(getShortAddress('418 Juniper Ct, Gilbert, AZ 85234')).toBe('418 Juniper Ct, Gilbert');
  });
});

describe('splitStreetLine', () => {
  it.each([
    ['12B Oak St, Apt 4', '12B', 'Oak St', '4'],
    ['12 Oak St #C', '12', 'Oak St', 'C'],
    ['12 Lotus Ln', '12', 'Lotus Ln', ''],
    ['34-12 5th Ave', '34-12', '5th Ave', ''],
    ['5th Ave', '', '5th Ave', ''],
    ['1426', '1426', '', ''],
  ])('splits %j', (streetLine, houseNumber, streetName, unit) => {
    expect(splitStreetLine(streetLine)).toEqual({ houseNumber, streetName, unit });
  });
});
