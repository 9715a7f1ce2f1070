import { getStreetLine, splitStreetLine } from './address';
import { isSameStreet, parseDoor } from './doors';

// A larger difference between two house numbers is a move along the street, not the next door.
const MAX_STEP = 24;
const RECENT_STEP_COUNT = 3;

/** Locates the number that changes from door to door: the unit's, else the house's. */
function findDoorNumber(address) {
  const streetLine = getStreetLine(address);
  const { houseNumber, streetName, unit } = splitStreetLine(streetLine);
  if (!houseNumber || !streetName) {
    return null;
  }
  const unitMatch = unit && streetLine.match(/^(.*\D)(\d{1,6})$/);
  if (unitMatch) {
    return { prefix: unitMatch[1], value: Number(unitMatch[2]), suffix: '', isUnit: true };
  }
  const [, blockPrefix = '', digits] = houseNumber.match(/^(\d+-)?(\d+)/);
  return { prefix: blockPrefix, value: Number(digits), suffix: ` ${streetName}`, isUnit: false };
}

function formatStreetLine(doorNumber, value) {
  return `${doorNumber.prefix}${value}${doorNumber.suffix}`;
}

/** Lists the door numbers of those `otherAddresses` that share the street or the building. */
function listNumbersNearby(address, otherAddresses) {
  const door = parseDoor(address);
  const { isUnit } = findDoorNumber(address);
  return otherAddresses.flatMap((otherAddress) => {
    const otherDoor = parseDoor(otherAddress);
    const otherNumber = findDoorNumber(otherAddress);
    const isNearby =
      otherNumber?.isUnit === isUnit &&
      isSameStreet(door, otherDoor) &&
      (!isUnit || otherDoor.houseNumber === door.houseNumber);
    return isNearby ? [otherNumber.value] : [];
  });
}

/** Infers the signed difference to the next door from the visited `numbers`, newest first. */
function inferStep(numbers, isUnit) {
  const steps = numbers
    .slice(1, RECENT_STEP_COUNT + 1)
    .map((number, index) => numbers[index] - number)
    .filter((step) => step !== 0 && Math.abs(step) <= MAX_STEP);
  if (steps.length === 0) {
    return isUnit ? 1 : 2;
  }
  const sameSideSteps = steps.filter((step) => step % 2 === 0);
  if (isUnit || sameSideSteps.length === 0) {
    return Math.sign(steps[0]);
  }
  // The smallest recent step is the street's spacing: a larger one skipped a door.
  const spacing = Math.min(...sameSideSteps.map(Math.abs));
  // A rep who finishes one side and crosses the street walks back along the other side.
  const hasCrossedStreet = steps[0] % 2 !== 0;
  return spacing * Math.sign(sameSideSteps[0]) * (hasCrossedStreet ? -1 : 1);
}

/**
 * Suggests the street line of the door after `address`, in the rep's walking direction and past
 * the `visitedAddresses` (newest first). Returns null when no number can follow.
 */
export function suggestNextStreetLine(address, visitedAddresses) {
  const doorNumber = findDoorNumber(address);
  if (!doorNumber) {
    return null;
  }
  const visitedNumbers = [doorNumber.value, ...listNumbersNearby(address, visitedAddresses)];
  const step = inferStep(visitedNumbers, doorNumber.isUnit);
  let value = doorNumber.value + step;
  while (Number.isSafeInteger(value) && visitedNumbers.includes(value)) {
    value += step;
  }
  return value > 0 && Number.isSafeInteger(value) ? formatStreetLine(doorNumber, value) : null;
}

/** Lists the doors on both sides of `address` and the one opposite, as `{label, streetLine}`. */
export function listNeighboringDoors(address, visitedAddresses) {
  const doorNumber = findDoorNumber(address);
  if (!doorNumber) {
    return [];
  }
  const visitedNumbers = [doorNumber.value, ...listNumbersNearby(address, visitedAddresses)];
  const step = inferStep(visitedNumbers, doorNumber.isUnit);
  const offsets = Math.abs(step) === 1 ? [-step, step, 2 * step] : [-step, Math.sign(step), step];
  return offsets
    .map((offset) => doorNumber.value + offset)
    .filter((value) => value > 0 && Number.isSafeInteger(value))
    .sort((first, second) => first - second)
    .map((value) => ({
      label: doorNumber.isUnit ? `#${value}` : `${doorNumber.prefix}${value}`,
      streetLine: formatStreetLine(doorNumber, value),
    }));
}
