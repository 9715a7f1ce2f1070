import { resolveLeadId } from './effects';

function listRecordIds({ effects }, leadAliases) {
  return effects
    .flatMap((effect) => [effect.id, effect.fields?.leadId])
    .filter(Boolean)
    .map((id) => resolveLeadId(leadAliases, id));
}

/** Returns the candidates that write or refer to one of the records of `mutation`. */
export function findRelatedMutations(mutation, candidates, leadAliases) {
  const recordIds = listRecordIds(mutation, leadAliases);
  return candidates.filter((candidate) =>
    listRecordIds(candidate, leadAliases).some((id) => recordIds.includes(id)),
  );
}

/** Returns `mutation` and the candidates related to it, directly or through one another. */
export function findConnectedMutations(mutation, candidates, leadAliases) {
  const connected = new Set([mutation]);
  // Iterating a Set also visits the items that are added during the iteration.
  for (const current of connected) {
    for (const related of findRelatedMutations(current, candidates, leadAliases)) {
      connected.add(related);
    }
  }
  return [...connected];
}
