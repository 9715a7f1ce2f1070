export const APPOINTMENT_STATUS = {
  SCHEDULED: 'scheduled',
  DONE: 'done',
  CANCELLED: 'cancelled',
  NO_SHOW: 'no_show',
};

export const DEFAULT_APPOINTMENT_MINUTES = 60;
