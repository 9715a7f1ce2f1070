import { weakMapMemoize } from '@reduxjs/toolkit';
import { createCollectionSelectors, selectLeadAliases } from './collectionSelectors';
import { resolveLeadId } from './effects';
import { selectAppliedMutations } from './outboxSlice';

function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

// Timestamps are ISO 8601 in UTC, so their string order is their chronological order.
function orderByEarliest(field) {
  return (first, second) =>
    compareStrings(first[field], second[field]) || compareStrings(first.id, second.id);
}

function orderByLatest(field) {
  const compareRecords = orderByEarliest(field);
  return (first, second) => compareRecords(second, first);
}

function compareDisplayNames(first, second) {
  return first.displayName.localeCompare(second.displayName);
}

/** False while the cache is loading, or the first pull after sign-in is running. */
export const selectAreRecordsLoaded = (state) => state.records.isLoaded;

export const selectResolvedLeadId = (state, leadId) =>
  resolveLeadId(selectLeadAliases(state), leadId);

const leadSelectors = createCollectionSelectors('leads', orderByLatest('stageChangedAt'));

export const selectLeads = leadSelectors.selectAll;
export const selectLeadById = (state, leadId) =>
  leadSelectors.selectById(state, selectResolvedLeadId(state, leadId));

export const { selectAll: selectKnocks, selectById: selectKnockById } = createCollectionSelectors(
  'knocks',
  orderByLatest('createdAt'),
);

export const { selectAll: selectAppointments, selectById: selectAppointmentById } =
  createCollectionSelectors('appointments', orderByEarliest('start'));

export const { selectAll: selectTasks, selectById: selectTaskById } = createCollectionSelectors(
  'tasks',
  orderByEarliest('dueAt'),
);

export const { selectAll: selectNotifications } = createCollectionSelectors(
  'notifications',
  orderByLatest('createdAt'),
);

export const { selectAll: selectDoNotKnockAddresses, selectById: selectDoNotKnockAddressById } =
  createCollectionSelectors('doNotKnockAddresses', orderByLatest('createdAt'));

export const { selectAll: selectMembers, selectById: selectMemberById } = createCollectionSelectors(
  'members',
  compareDisplayNames,
);

const getStageSelector = weakMapMemoize((stage) =>
  leadSelectors.createSubsetSelector((lead) => lead.stage === stage),
);

export const selectLeadsInStage = (state, stage) => getStageSelector(stage)(state);

/** True while the lead's deletion is queued. */
export const selectIsLeadDeleted = (state, leadId) =>
  selectAppliedMutations(state).some(({ effects }) =>
    effects.some((effect) => effect.operation === 'delete' && effect.id === leadId),
  );
