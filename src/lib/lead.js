import { getStreetLine } from './address';
import { getCalendarDayDifference } from './formatDate';
import { formatPhone } from './phone';

/** @typedef {import('../api/schema').components['schemas']['LeadResponse']} Lead */

/** @param {Lead} lead A name is optional, and a lead from a call may have no address. */
export function getLeadTitle(lead) {
  return lead.name || getStreetLine(lead.address) || formatPhone(lead.phone) || 'Unnamed lead';
}

/** @param {Lead} lead */
export function getDaysInStage(lead, now) {
  return Math.max(0, getCalendarDayDifference(now, lead.stageChangedAt));
}
