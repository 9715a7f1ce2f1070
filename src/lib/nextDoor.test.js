import { listNeighboringDoors, suggestNextStreetLine } from './nextDoor';

function buildAddresses(houseNumbers) {
  return houseNumbers.map((houseNumber) => `${houseNumber} Oak St, Mesa`).reverse();
}

describe('suggestNextStreetLine', () => {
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

    expect(suggestNextStreetLine(address, visitedAddresses)).toBe(`${expectedNumber} Oak St`);
  });

  it.each([
    ['12 Oak St Apt 4', '12 Oak St Apt 5'],
    ['12B Oak St', '14 Oak St'],
    ['34-12 5th Ave', '34-14 5th Ave'],
    ['Oak St', null],
    ['99999999999999999999 Oak St', null],
  ])('continues %j with %j', (address, expected) => {
    expect(suggestNextStreetLine(address, [])).toBe(expected);
  });

  it('ignores knocks on other streets', () => {
    expect(suggestNextStreetLine('100 Oak St', ['104 Elm St'])).toBe('102 Oak St');
  });

  it('returns null at the start of the street', () => {
    expect(suggestNextStreetLine('2 Oak St', ['4 Oak St'])).toBeNull();
  });
});

describe('listNeighboringDoors', () => {
  it.each([
    ['1426 Oak St', [], ['1424', '1427', '1428']],
    ['1426 Oak St', [1432], ['1420', '1425', '1432']],
    ['1 Oak St', [], ['2', '3']],
    ['12 Oak St #4', [], ['#3', '#5', '#6']],
    ['Oak St', [], []],
  ])('lists the doors around %j after %j', (address, visitedNumbers, expectedLabels) => {
    const doors = listNeighboringDoors(address, buildAddresses(visitedNumbers));

    expect(doors.map((door) => door.label)).toEqual(expectedLabels);
  });
});
