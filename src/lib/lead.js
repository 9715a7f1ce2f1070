import { CLOSED_STAGES, SIGNED_STAGES, STAGE } from '../constants/stages';
import { getStreetLine } from './address';
import { getCommissionRate } from './commissionRate';
import { getCalendarDayDifference } from './formatDate';
import { formatPhone } from './phone';

/** @typedef {import('../api/schema').components['schemas']['LeadResponse']} Lead */

const STALE_DAY_COUNT = 7;
const RATE_SCALE = 1e6;

/** @param {Lead} lead A name is optional, and a lead from a call may have no address. */
export function getLeadTitle(lead) {
  return lead.name || getStreetLine(lead.address) || formatPhone(lead.phone) || 'Unnamed lead';
}

/** @param {Lead} lead */
export function getDaysInStage(lead, now) {
  return Math.max(0, getCalendarDayDifference(now, lead.stageChangedAt));
}

/** @param {Lead} lead */
export function isLeadStale(lead, now) {
  return !CLOSED_STAGES.includes(lead.stage) && getDaysInStage(lead, now) > STALE_DAY_COUNT;
}

/** @param {Lead} lead The lead before its move to `stage`. */
export function isSigningWithoutValue(lead, stage) {
  return !lead.dealValue && SIGNED_STAGES.includes(stage) && !SIGNED_STAGES.includes(lead.stage);
}

/**
 * Returns the commission that `member` earned or would earn on `lead`, rounded to cents like the
 * server's. Returns null if the deal has no value or pays `member` nothing.
 *
 * @param {Lead} lead
 */
export function calculateCommission(lead, member, team) {
  if (lead.dealValue === null || getPayeeId(lead) !== member.id) return null;
  const rate = getCommissionRate(member, team);
  // Integer factors keep a half cent exact, so that it rounds up.
  const scaledCents = Math.round(lead.dealValue * 100) * Math.round(rate * RATE_SCALE);
  return Math.round(scaledCents / RATE_SCALE) / 100;
}

function getPayeeId(lead) {
  if (lead.creditedMemberId) return lead.creditedMemberId;
  const wasImportedSigned =
    lead.importedAt && SIGNED_STAGES.includes(lead.stage) && !lead.isPending;
  return lead.stage === STAGE.LOST || wasImportedSigned ? null : lead.ownerId;
}
