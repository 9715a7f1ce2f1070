import { createSelector } from '@reduxjs/toolkit';
import { getInterest, isAnswered } from '../constants/interests';
import { selectKnocks } from './selectors';

const selectInterestsByLeadId = createSelector([selectKnocks], (knocks) => {
  const oldestFirst = knocks.filter(isAnswered).reverse();
  return new Map(oldestFirst.map(({ leadId, interest }) => [leadId, interest]));
});

/** The entry of INTERESTS for the lead's latest answered knock on the phone, if there is one. */
export const selectLeadInterest = (state, leadId) =>
  getInterest(selectInterestsByLeadId(state).get(leadId));
