import { AppointmentFormScreen } from './AppointmentFormScreen';
import { CalendarScreen } from './CalendarScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

export const calendarRoutes = [
  { name: 'Calendar', component: CalendarScreen },
  { name: 'AppointmentForm', component: AppointmentFormScreen, isModal: true },
  { name: 'WorkingHours', component: WorkingHoursScreen },
];
