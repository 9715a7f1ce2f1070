import { weakMapMemoize } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { INTEREST, isAnswered } from '../constants/interests';
import { getStreetLine, splitStreetLine } from './address';
import { isSameDoor, isSameStreet, parseDoor } from './doors';

// In order of preference: more people are home later in the day.
const DAY_PARTS = [
  { name: 'evening', startHour: 17 },
  { name: 'afternoon', startHour: 12 },
  { name: 'morning', startHour: 0 },
];

// The list is rebuilt after every knock, and only that knock needs parsing.
const attachDoor = weakMapMemoize((record) => ({ ...record, door: parseDoor(record.address) }));

/** Groups the `items` whose doors satisfy `isSame`. `keyField` limits the comparisons. */
function groupByDoor(items, keyField, isSame) {
  const groups = [];
  const groupsByKey = new Map();
  for (const item of items) {
    const key = item.door[keyField];
    const candidates = groupsByKey.get(key) ?? [];
    const group = candidates.find(([firstItem]) => isSame(firstItem.door, item.door));
    if (group) {
      group.push(item);
    } else {
      const newGroup = [item];
      groups.push(newGroup);
      groupsByKey.set(key, [...candidates, newGroup]);
    }
  }
  return groups;
}

function getDayPart(timestamp) {
  const hour = dayjs(timestamp).hour();
  return DAY_PARTS.find(({ startHour }) => hour >= startHour);
}

/** Returns the best part of the day that `attemptTimes` do not cover, or null. */
export function suggestDayPart(attemptTimes) {
  const triedDayParts = attemptTimes.map(getDayPart);
  return DAY_PARTS.find((dayPart) => !triedDayParts.includes(dayPart))?.name ?? null;
}

function buildReturnVisit(doorKnocks) {
  const answeredIndex = doorKnocks.findIndex(isAnswered);
  const attempts = answeredIndex === -1 ? doorKnocks : doorKnocks.slice(0, answeredIndex);
  const [{ id, address, door }] = attempts;
  return { id, address, door, attemptTimes: attempts.map((knock) => knock.createdAt).reverse() };
}

/** Sorts doors for one walk: up the even side, then back down the odd side. */
function compareWalkingOrder(first, second) {
  const [firstNumber, secondNumber] = [first, second].map(
    ({ door }) => parseInt(door.houseNumber, 10) || 0,
  );
  const direction = firstNumber % 2 === 0 ? 1 : -1;
  return (
    (firstNumber % 2) - (secondNumber % 2) ||
    (firstNumber - secondNumber) * direction ||
    Date.parse(first.attemptTimes[0]) - Date.parse(second.attemptTimes[0])
  );
}

function buildStreet(visits) {
  const streetLine = getStreetLine(visits[0].address);
  const { streetName } = splitStreetLine(streetLine);
  return { name: streetName || streetLine, visits: visits.sort(compareWalkingOrder) };
}

/**
 * Groups by street the doors whose latest result is Not home, without those on the do-not-knock
 * list. `knocks` are newest first, and so are the streets.
 *
 * @returns {{name: string, visits: {id, address, attemptTimes}[]}[]}
 */
export function listReturnStreets(knocks, doNotKnockAddresses) {
  // A do-not-knock record precedes the knocks at its door and has no interest, which excludes it.
  const records = [...doNotKnockAddresses, ...knocks].map(attachDoor);
  const visits = groupByDoor(records, 'key', isSameDoor)
    .filter(([latestRecord]) => latestRecord.interest === INTEREST.NOT_HOME)
    .map(buildReturnVisit);
  return groupByDoor(visits, 'streetKey', isSameStreet).map(buildStreet);
}

/** Orders a street's addresses for a walk that starts at `startIndex` and returns for the rest. */
export function buildReturnRoute(visits, startIndex) {
  const addresses = visits.map((visit) => visit.address);
  return [...addresses.slice(startIndex), ...addresses.slice(0, startIndex).reverse()];
}
