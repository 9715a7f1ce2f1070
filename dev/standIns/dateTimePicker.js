import dayjs from 'dayjs';

const INPUT_STYLE = {
  border: '1px solid GrayText',
  borderRadius: 16,
  font: '16px system-ui',
  padding: 14,
};

function InlinePicker({ mode, value, onValueChange, themeVariant, accessibilityLabel }) {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function handleChange(event) {
    // The input reports an empty value while a date or time is incomplete.
    if (event.target.value) {
      const { date, time } = { ...parts, [mode]: event.target.value };
      onValueChange(event, new Date(`${date}T${time}`));
    }
  }

  return (
    <input
      aria-label={accessibilityLabel}
      type={mode}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
    />
  );
}

export const dateTimePicker = { InlinePicker };
