import { formatCount } from './formatNumber';

export function describeSignOut(pendingMutationCount) {
  return pendingMutationCount > 0
    ? `${formatUnsentChanges(pendingMutationCount)} will stay on this phone and sync when you sign in again.`
    : 'You’ll need signal to sign in again.';
}

/** Builds the confirmation dialog for leaving a team, with or without deleting the account. */
export function buildDepartureConfirmation({
  teamName,
  deletesAccount,
  deletesTeam,
  successor,
  pendingMutationCount,
}) {
  const sentences = [
    describeTeamOutcome(deletesTeam, successor),
    pendingMutationCount > 0 && `${formatUnsentChanges(pendingMutationCount)} will be lost.`,
    deletesAccount
      ? 'Your name, email and password are erased. This can’t be undone.'
      : 'You keep your account, and can start or join another team.',
  ];
  return {
    title: formatDepartureTitle(teamName, deletesAccount, deletesTeam),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: deletesAccount || deletesTeam ? 'Delete' : 'Leave',
    isDestructive: true,
  };
}

function formatDepartureTitle(teamName, deletesAccount, deletesTeam) {
  if (deletesAccount) {
    return deletesTeam ? `Delete your account and ${teamName}?` : 'Delete your account?';
  }
  return deletesTeam ? `Leave and delete ${teamName}?` : `Leave ${teamName}?`;
}

function describeTeamOutcome(deletesTeam, successor) {
  if (deletesTeam)
    return 'All of the team’s leads, knocks, messages and calls are deleted for good.';
  const recipient = successor ? `${successor.displayName} becomes the manager and` : 'A manager';
  return `${recipient} gets your leads, tasks and appointments.`;
}

function formatUnsentChanges(count) {
  return formatCount(count, 'unsent change');
}
