export const ROLE = { MANAGER: 'manager', REP: 'rep' };

export const ROLE_LABELS = { [ROLE.MANAGER]: 'Manager', [ROLE.REP]: 'Rep' };
