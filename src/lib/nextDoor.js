import { getStreetLine, joinAddress, splitAddress, splitStreetLine } from './address';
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
  const [, blockPrefix = '', digits] = houseNumber.match(/^(\d+-)?(\d{1,6})/);
  return { prefix: blockPrefix, value: Number(digits), suffix: ` ${streetName}`, isUnit: false };
}

function replaceStreetLine(address, streetLine) {
  return joinAddress({ ...splitAddress(address), streetLine });
}

function replaceDoorNumber(address, value) {
  const { prefix, suffix } = findDoorNumber(address);
  return replaceStreetLine(address, `${prefix}${value}${suffix}`);
}

/** Lists the number of `address`, then those of `visitedAddresses` on its street or building. */
function listVisitedNumbers(address, visitedAddresses) {
  const door = parseDoor(address);
  const { isUnit } = findDoorNumber(address);
  return [address, ...visitedAddresses].flatMap((otherAddress) => {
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
 * Suggests the door after `address`, in the rep's walking direction and past the
 * `visitedAddresses` (newest first). Returns an empty address when no number can follow.
 */
export function suggestNextAddress(address, visitedAddresses) {
  const doorNumber = findDoorNumber(address);
  if (!doorNumber) {
    return '';
  }
  const visitedNumbers = listVisitedNumbers(address, visitedAddresses);
  const step = inferStep(visitedNumbers, doorNumber.isUnit);
  let value = doorNumber.value + step;
  while (visitedNumbers.includes(value)) {
    value += step;
  }
  return value > 0 ? replaceDoorNumber(address, value) : '';
}

/** Lists the doors on both sides of `address` and the one opposite, in ascending order. */
export function listNeighboringAddresses(address, visitedAddresses) {
  const doorNumber = findDoorNumber(address);
  if (!doorNumber) {
    return [];
  }
  const step = inferStep(listVisitedNumbers(address, visitedAddresses), doorNumber.isUnit);
  // The opposite door is one back, which also faces the last door when a side of the street ends.
  const offsets = Math.abs(step) === 1 ? [-step, step, 2 * step] : [-step, -Math.sign(step), step];
  return offsets
    .map((offset) => doorNumber.value + offset)
    .filter((value) => value > 0)
    .sort((first, second) => first - second)
    .map((value) => replaceDoorNumber(address, value));
}

/**
 * Completes a `partialAddress` that is empty, or only a house number, with the street of
 * `previousAddress`. Returns an empty address once a street has been typed.
 */
export function continuePreviousStreet(partialAddress, previousAddress, visitedAddresses) {
  const { houseNumber, streetName } = splitStreetLine(getStreetLine(partialAddress));
  if (streetName) {
    return '';
  }
  if (!houseNumber) {
    return suggestNextAddress(previousAddress, visitedAddresses);
  }
  const previousStreetName = splitStreetLine(getStreetLine(previousAddress)).streetName;
  return replaceStreetLine(previousAddress, `${houseNumber} ${previousStreetName}`);
}

/** Returns the shortest text that identifies a door on its street: "1426" or "#4". */
export function getDoorLabel(address) {
  const { houseNumber, streetName, unit } = splitStreetLine(getStreetLine(address));
  return unit ? `#${unit}` : houseNumber || streetName;
}
