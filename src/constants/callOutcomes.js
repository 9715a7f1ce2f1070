export const CALL_OUTCOMES = {
  qualified_booked: { label: 'Booked', tone: 'success', icon: 'checkmark' },
  qualified_no_slot: { label: 'Call back', tone: 'warning', icon: 'time-outline' },
  unqualified: { label: 'Not a fit', tone: 'neutral', icon: 'close' },
  abandoned: { label: 'Missed', tone: 'danger', icon: 'call-outline' },
};
