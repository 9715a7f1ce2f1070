import {
  continuePreviousStreet,
  getDoorLabel,
  listNeighboringAddresses,
  suggestNextAddress,
} from './nextDoor';

function buildAddresses(houseNumbers) {
  return houseNumbers.map((houseNumber) => `${houseNumber} Oak St, Mesa`).reverse();
}

describe('suggestNextAddress', () => {
  it.each([
    ['stays on the same side after the first door', [100], 102],
    ['follows descending numbers', [100, 98], 96],
    ['follows the spacing of the street', [100, 106], 112],
    ['keeps the spacing after a skipped door', [100, 102, 106], 108],
    ['alternates sides with the rep', [100, 101, 102], 103],
    ['reverses after crossing the street', [100, 102, 104, 105], 103],
    ['ignores a move to another block', [100, 400], 402],
    ['skips visited doors', [104, 300, 100, 102], 106],
  ])('%s', (_description, houseNumbers, expectedNumber) => {
    const [address, ...visitedAddresses] = buildAddresses(houseNumbers);

    expect(suggestNextAddress(address, visitedAddresses)).toBe(`${expectedNumber} Oak St, Mesa`);
  });

  it.each([
    ['12 Oak St Apt 4', '12 Oak St Apt 5'],
    ['12B Oak St', '14 Oak St'],
    ['34-12 5th Ave', '34-14 5th Ave'],
    ['Oak St', ''],
  ])('continues %j with %j', (address, expected) => {
    expect(suggestNextAddress(address, [])).toBe(expected);
  });

  it('ignores knocks on other streets', () => {
    expect(suggestNextAddress('100 Oak St', ['104 Elm St'])).toBe('102 Oak St');
  });

  it('returns an empty address at the start of the street', () => {
    expect(suggestNextAddress('2 Oak St', ['4 Oak St'])).toBe('');
  });
});

describe('listNeighboringAddresses', () => {
  it.each([
    ['1426 Oak St', [], ['1424', '1425', '1428']],
    ['1426 Oak St', [1432], ['1420', '1427', '1432']],
    ['1 Oak St', [], ['3']],
    ['12 Oak St #4', [], ['#3', '#5', '#6']],
    ['Oak St', [], []],
  ])('lists the doors around %j after %j', (address, visitedNumbers, expectedLabels) => {
    const addresses = listNeighboringAddresses(address, buildAddresses(visitedNumbers));

    expect(addresses.map(getDoorLabel)).toEqual(expectedLabels);
  });
});

describe('continuePreviousStreet', () => {
  it.each([
    ['', '102 Oak St, Mesa'],
    ['250', '250 Oak St, Mesa'],
    ['250 E', ''],
  ])('completes %j as %j', (partialAddress, expected) => {
    expect(continuePreviousStreet(partialAddress, '100 Oak St, Mesa', [])).toBe(expected);
  });
});
