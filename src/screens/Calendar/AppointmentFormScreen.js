import { useController, useWatch } from 'react-hook-form';
import { CalendarRecordLoader } from '../../components/CalendarRecordLoader';
import { DateTimeRow } from '../../components/DateTimeRow';
import { LeadField } from '../../components/LeadField';
import { Button } from '../../components/ui/Button';
import { FormError } from '../../components/ui/FormError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { commonStyles } from '../../styles/common';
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
  const { control, formState } = form;
  const { field: startField } = useController({ control, name: 'start' });
  const { field: durationField } = useController({ control, name: 'durationMinutes' });
  const availability = useAvailability({
    appointmentId: appointment?.id,
    leadId: useWatch({ control, name: 'leadId' }),
    start: startField.value,
    durationMinutes: durationField.value,
  });
  const submitVerb = appointment ? 'Save' : 'Book';
  const hasOverlap = availability.overlappingAppointments.length > 0;

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          variant="accent"
          label={`${submitVerb} ${hasOverlap ? 'anyway' : 'appointment'}`}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
          style={commonStyles.fill}
        />
      }
    >
      <FormError form={form} />
      <LeadField control={control} isFixed={Boolean(appointment)} />
      <SectionHeader title="When" />
      <ListGroup>
        <DateTimeRow
          label="Date"
          mode="date"
          value={startField.value}
          onChange={startField.onChange}
        />
        <DateTimeRow
          label="Time"
          mode="time"
          value={startField.value}
          onChange={startField.onChange}
        />
      </ListGroup>
      <SectionHeader title="Length" />
      <SegmentedControl
        options={DURATION_OPTIONS}
        value={durationField.value}
        onChange={durationField.onChange}
      />
      <Availability
        availability={availability}
        start={startField.value}
        onChangeStart={startField.onChange}
      />
    </FormScreen>
  );
}
