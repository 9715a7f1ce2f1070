import { CLOSED_STAGES } from '../constants/stages';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Column
 * @property {string} stage
 * @property {Schemas['LeadResponse'][]} leads The loaded leads; there may be fewer than leadCount.
 * @property {number} leadCount
 * @property {number} totalDealValue
 */

function sumDealValues(leads) {
  return leads.reduce((total, lead) => total + (lead.dealValue ?? 0), 0);
}

/** @returns {Column} */
export function buildColumn(stage, leads) {
  return { stage, leads, leadCount: leads.length, totalDealValue: sumDealValues(leads) };
}

/**
 * Builds a column of the team board, correcting the server's totals for queued writes.
 *
 * @param {Schemas['PipelineStageResponse']} summary
 * @param {Schemas['LeadResponse'][]} fetchedLeads The loaded leads of every stage.
 * @param {Schemas['LeadResponse'][]} currentLeads `fetchedLeads` with queued writes applied.
 * @returns {Column}
 */
export function buildTeamColumn({ stage, leadCount, totalDealValue }, fetchedLeads, currentLeads) {
  const isInStage = (lead) => lead.stage === stage;
  const fetchedColumn = buildColumn(stage, fetchedLeads.filter(isInStage));
  const leads = currentLeads
    .filter(isInStage)
    .sort((first, second) => Date.parse(second.stageChangedAt) - Date.parse(first.stageChangedAt));

  return {
    stage,
    leads,
    leadCount: leadCount - fetchedColumn.leadCount + leads.length,
    totalDealValue: totalDealValue - fetchedColumn.totalDealValue + sumDealValues(leads),
  };
}

/** @param {Column[]} columns */
export function countOpenDeals(columns) {
  return columns
    .filter(({ stage }) => !CLOSED_STAGES.includes(stage))
    .reduce((total, { leadCount }) => total + leadCount, 0);
}
