import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

function hasSameItems(first, second) {
  // On an array, shallowEqual would allocate a string key for each of thousands of indexes.
  return Array.isArray(first)
    ? first.length === second.length && first.every((item, index) => item === second[index])
    : shallowEqual(first, second);
}

/** Like `createSelector`, but a shallowly equal result keeps the previous reference. */
export function createStableSelector(inputSelectors, computeResult) {
  return createSelector(inputSelectors, computeResult, {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameItems },
  });
}
