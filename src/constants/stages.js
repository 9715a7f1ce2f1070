export const STAGE = {
  KNOCKED: 'knocked',
  INTERESTED: 'interested',
  APPOINTMENT_SET: 'appointment_set',
  PROPOSAL_SENT: 'proposal_sent',
  SIGNED: 'signed',
  PERMITTING: 'permitting',
  INSTALLED: 'installed',
  LOST: 'lost',
};

/** Every stage, in board order. */
export const STAGES = Object.values(STAGE);
export const PROGRESS_STAGES = STAGES.filter((stage) => stage !== STAGE.LOST);
/** Stages that earn commission on entry. */
export const SIGNED_STAGES = [STAGE.SIGNED, STAGE.PERMITTING, STAGE.INSTALLED];
export const CLOSED_STAGES = [STAGE.INSTALLED, STAGE.LOST];

export const STAGE_LABELS = {
  [STAGE.KNOCKED]: 'Knocked',
  [STAGE.INTERESTED]: 'Interested',
  [STAGE.APPOINTMENT_SET]: 'Appointment Set',
  [STAGE.PROPOSAL_SENT]: 'Proposal Sent',
  [STAGE.SIGNED]: 'Signed',
  [STAGE.PERMITTING]: 'Permitting',
  [STAGE.INSTALLED]: 'Installed',
  [STAGE.LOST]: 'Lost',
};

export const STAGE_TONES = {
  [STAGE.KNOCKED]: 'neutral',
  [STAGE.INTERESTED]: 'amber',
  [STAGE.APPOINTMENT_SET]: 'blue',
  [STAGE.PROPOSAL_SENT]: 'purple',
  [STAGE.SIGNED]: 'success',
  [STAGE.PERMITTING]: 'teal',
  [STAGE.INSTALLED]: 'lime',
  [STAGE.LOST]: 'danger',
};
