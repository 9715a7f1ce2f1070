/** Lists what a new manager sets up. `overview` is the response of GET /team/overview. */
export function listSetupSteps(team, overview) {
  return [
    {
      title: 'Set the commission rate',
      description: 'See what each signed deal pays',
      icon: 'cash',
      tone: 'amber',
      routeName: 'TeamSettings',
      isComplete: team.defaultCommissionRate > 0,
    },
    {
      title: 'Invite a rep',
      description: 'Skip this if you work alone',
      icon: 'people',
      tone: 'blue',
      routeName: 'Team',
      isComplete: overview.memberCount > 1 || overview.pendingInviteCount > 0,
    },
    {
      title: 'Turn on a sequence',
      description: 'Follow up by text and email',
      icon: 'paper-plane',
      tone: 'purple',
      routeName: 'Sequences',
      isComplete: overview.activeSequenceCount > 0,
    },
    {
      title: 'Set up the call agent',
      description: 'Book callers at any hour',
      icon: 'headset',
      tone: 'teal',
      routeName: 'CallAgentSetup',
      isComplete: overview.callAgentEnabled,
    },
  ];
}
