import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { APPOINTMENT_STATUS } from '../constants/appointments';
import { useAction } from '../hooks/useAction';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useExternalApps } from '../hooks/useExternalApps';
import { useLead } from '../hooks/useLead';
import { getStreetLine } from '../lib/address';
import { getAppointmentTitle } from '../lib/appointments';
import { formatDayAndTime, formatTime, getCalendarDayDifference } from '../lib/formatDate';
import { updateAppointment } from '../redux/writes';
import { ActionSheet } from './ui/ActionSheet';

const { SCHEDULED, DONE, NO_SHOW, CANCELLED } = APPOINTMENT_STATUS;

const STATUS_ACTIONS = {
  [DONE]: { label: 'Mark done', icon: 'checkmark-circle', tone: 'success', message: 'Marked done' },
  [NO_SHOW]: {
    label: 'Mark no-show',
    icon: 'person-remove',
    tone: 'warning',
    message: 'Marked as a no-show',
  },
  [CANCELLED]: {
    label: 'Cancel appointment',
    icon: 'close-circle',
    isDestructive: true,
    message: 'Appointment cancelled',
  },
  [SCHEDULED]: { label: 'Mark as scheduled', icon: 'arrow-undo', message: 'Back on the schedule' },
};

/** `sheet` is a useDisclosure result whose value is the appointment. */
export function AppointmentSheet({ sheet, hasLeadActions = true }) {
  return sheet.visible ? (
    <AppointmentActions
      appointment={sheet.value}
      hasLeadActions={hasLeadActions}
      onClose={sheet.close}
    />
  ) : null;
}

function AppointmentActions({ appointment, hasLeadActions, onClose }) {
  const { lead } = useLead(appointment.leadId);
  const leadActions = useLeadLinks(hasLeadActions ? lead : undefined);
  const appointmentActions = useAppointmentActions(appointment);

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={getAppointmentTitle(lead)}
      subtitle={`${formatDayAndTime(appointment.start)} – ${formatTime(appointment.end)}`}
      actions={[...leadActions, ...appointmentActions]}
    />
  );
}

function useLeadLinks(lead) {
  const navigation = useNavigation();
  const { openDirections } = useExternalApps();
  if (!lead) {
    return [];
  }
  return [
    {
      label: 'Open lead',
      icon: 'person',
      onPress: () => navigation.navigate('LeadDetail', { leadId: lead.id }),
    },
    lead.address && {
      label: 'Directions',
      description: getStreetLine(lead.address),
      icon: 'navigate',
      onPress: () => openDirections(lead.address),
    },
  ];
}

function useAppointmentActions(appointment) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runAction = useAction();
  const now = useCurrentTime();

  function changeStatus(status, toast) {
    return runAction(() => dispatch(updateAppointment(appointment.id, { status })), toast);
  }

  function buildStatusAction(status) {
    const { message, ...action } = STATUS_ACTIONS[status];
    const toast = {
      message,
      actionLabel: 'Undo',
      onAction: () => changeStatus(appointment.status),
    };
    return { ...action, onPress: () => changeStatus(status, toast) };
  }

  function buildFormAction(label, params) {
    return {
      label,
      icon: 'calendar',
      onPress: () => navigation.navigate('AppointmentForm', params),
    };
  }

  if (appointment.status !== SCHEDULED) {
    return [
      buildFormAction('Book another time', { leadId: appointment.leadId }),
      buildStatusAction(SCHEDULED),
    ];
  }
  const isOnLaterDay = getCalendarDayDifference(appointment.start, now) > 0;
  return [
    buildFormAction('Reschedule', { appointmentId: appointment.id }),
    ...(isOnLaterDay ? [CANCELLED] : [DONE, NO_SHOW, CANCELLED]).map(buildStatusAction),
  ];
}
