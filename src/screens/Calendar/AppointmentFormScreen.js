import { useController, useWatch } from 'react-hook-form';
import { CalendarRecordLoader } from '../../components/CalendarRecordLoader';
import { DateTimeField } from '../../components/DateTimeField';
import { FormFooter } from '../../components/FormFooter';
import { LeadField } from '../../components/LeadField';
import { FormScreen } from '../../components/ui/FormScreen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { Availability } from './Availability';
import { useAppointmentForm } from './useAppointmentForm';
import { useAvailability } from './useAvailability';

const DURATION_OPTIONS = [
  { value: 30, label: '30 min' },
  { value: 60, label: '1 h' },
  { value: 90, label: '1½ h' },
  { value: 120, label: '2 h' },
];

export function AppointmentFormScreen({ route }) {
  const { appointmentId, leadId, date } = route.params ?? {};
  const header = <StackHeader isModal title={appointmentId ? 'Reschedule' : 'New appointment'} />;

  return (
    <CalendarRecordLoader collection="appointments" id={appointmentId} header={header}>
      {(appointment) => (
        <AppointmentForm header={header} appointment={appointment} leadId={leadId} date={date} />
      )}
    </CalendarRecordLoader>
  );
}

function AppointmentForm({ header, appointment, leadId, date }) {
  const { form, submitForm } = useAppointmentForm({ appointment, leadId, date });
  const { control } = form;
  const { field: startField } = useController({ control, name: 'start' });
  const { field: durationField } = useController({ control, name: 'durationMinutes' });
  const availability = useAvailability({
    appointmentId: appointment?.id,
    leadId: useWatch({ control, name: 'leadId' }),
    start: startField.value,
    durationMinutes: durationField.value,
  });
  const hasOverlap = availability.overlappingAppointments.length > 0;
  const submitLabel = `${appointment ? 'Save' : 'Book'} ${hasOverlap ? 'anyway' : 'appointment'}`;

  return (
    <FormScreen
      header={header}
      footer={<FormFooter form={form} submitLabel={submitLabel} onSubmit={submitForm} />}
    >
      <LeadField control={control} isFixed={Boolean(appointment)} />
      <DateTimeField label="When" value={startField.value} onChange={startField.onChange} />
      <Availability
        availability={availability}
        start={startField.value}
        onChangeStart={startField.onChange}
      />
      <SectionHeader title="Length" />
      <SegmentedControl
        options={DURATION_OPTIONS}
        value={durationField.value}
        onChange={durationField.onChange}
      />
    </FormScreen>
  );
}
