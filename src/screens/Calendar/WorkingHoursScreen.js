import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useUpdateProfileMutation } from '../../api/accountApi';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FormFooter } from '../../components/FormFooter';
import { Banner } from '../../components/ui/Banner';
import { Chip } from '../../components/ui/Chip';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAccountFormSubmit } from '../../hooks/useAccountFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { combineDateAndTime, getTimeOfDay } from '../../lib/calendarDates';
import { joinDetails } from '../../lib/formatText';
import { WEEKDAYS } from '../../lib/workingHours';
import { commonStyles } from '../../styles/common';
import { useWorkingHours } from './useWorkingHours';

// The time picker edits a Date. This date has no daylight-saving change, so every time exists on it.
const PICKER_DATE = '2027-01-15';

const workingHoursSchema = z
  .object({
    workDays: z.array(z.number()).min(1, 'Choose at least one day.'),
    workStart: z.string(),
    workEnd: z.string(),
  })
  .refine(({ workStart, workEnd }) => workStart < workEnd, {
    path: ['workEnd'],
    message: 'Choose an end time after the start time.',
  });

export function WorkingHoursScreen({ navigation }) {
  const { workingHours, teamZoneName } = useWorkingHours();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useZodForm(workingHoursSchema, workingHours);
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const submitForm = useAccountFormSubmit(form, updateProfile, 'Working hours saved', () => {
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<StackHeader title="Working hours" />}
      footer={<FormFooter form={form} submitLabel="Save working hours" onSubmit={submitForm} />}
    >
      <Banner
        tone="primary"
        icon="headset-outline"
        message="The call agent only books you on these days and between these times. You can still book any time yourself."
      />
      <SectionHeader title="Days" />
      <WorkDaysField control={form.control} />
      <FieldMessage error={errors.workDays?.message} />
      <SectionHeader title={joinDetails(['Hours', teamZoneName])} />
      <ListGroup>
        <TimeOfDayField control={form.control} name="workStart" label="Start" />
        <TimeOfDayField control={form.control} name="workEnd" label="End" />
      </ListGroup>
      <FieldMessage error={errors.workEnd?.message} />
    </FormScreen>
  );
}

function WorkDaysField({ control }) {
  const { field } = useController({ control, name: 'workDays' });

  function toggleDay(day) {
    const otherDays = field.value.filter((workDay) => workDay !== day);
    field.onChange(field.value.includes(day) ? otherDays : [...otherDays, day].sort());
  }

  return (
    <View style={commonStyles.wrap}>
      {WEEKDAYS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          icon={field.value.includes(value) ? 'checkmark' : 'add'}
          isSelected={field.value.includes(value)}
          onPress={() => toggleDay(value)}
        />
      ))}
    </View>
  );
}

function TimeOfDayField({ control, name, label }) {
  const { field } = useController({ control, name, rules: { deps: 'workEnd' } });
  return (
    <DateTimeRow
      label={label}
      mode="time"
      value={combineDateAndTime(PICKER_DATE, field.value)}
      onChange={(time) => field.onChange(getTimeOfDay(time))}
    />
  );
}
