import { ListRow } from './ListRow';
import { Switch } from './Switch';

export function SwitchRow({ title, value, onValueChange, disabled, ...rowProps }) {
  return (
    <ListRow
      title={title}
      subtitleLineCount={3}
      action={
        <Switch label={title} value={value} onValueChange={onValueChange} disabled={disabled} />
      }
      {...rowProps}
    />
  );
}
