import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getStreetLine } from '../../lib/address';
import { listKnocksOfDay } from '../../lib/dailyActivity';
import { findRecordsAtAddress, parseDoor } from '../../lib/doors';
import { searchLeads } from '../../lib/leadSearch';
import {
  continuePreviousStreet,
  getDoorLabel,
  listNeighboringAddresses,
  suggestNextAddress,
} from '../../lib/nextDoor';

const MAX_SUGGESTION_COUNT = 3;

function buildSuggestions(title, addresses, getLabel) {
  return { title, doors: addresses.map((address) => ({ address, label: getLabel(address) })) };
}

/**
 * Determines the doors around `address`: along `returnRoute` during return visits, otherwise from
 * today's knocks. `nextAddress` is null at the end of the route.
 */
export function useDoorSequence(address, returnRoute, knocks) {
  const knocksToday = listKnocksOfDay(knocks, useCurrentTime());
  // The search excludes other streets, whose addresses would be parsed on every render.
  const streetKnocks = searchLeads(knocksToday, parseDoor(address).streetKey);
  const visitedAddresses = streetKnocks.map((knock) => knock.address);
  const routeStops = returnRoute.map((stopAddress, index) => ({ address: stopAddress, index }));
  const [currentStop] = findRecordsAtAddress(routeStops, address);
  const knockNumber = knocksToday.length + 1;

  if (currentStop) {
    const upcoming = returnRoute.slice(currentStop.index + 1).slice(0, MAX_SUGGESTION_COUNT);
    return {
      knockNumber,
      routePosition: `Door ${currentStop.index + 1} of ${returnRoute.length}`,
      nextAddress: upcoming[0] ?? null,
      suggestions: buildSuggestions('Skip to', upcoming, getDoorLabel),
    };
  }

  const previousStreetAddress =
    knocks.length > 0 && continuePreviousStreet(address, knocks[0].address, visitedAddresses);
  const neighbors = listNeighboringAddresses(address, visitedAddresses);
  return {
    knockNumber,
    nextAddress: suggestNextAddress(address, visitedAddresses),
    suggestions: previousStreetAddress
      ? buildSuggestions('Same street', [previousStreetAddress], getStreetLine)
      : buildSuggestions('Next door', neighbors, getDoorLabel),
  };
}
