import { useController } from 'react-hook-form';
import { useServices } from '../../hooks/useServices.js';
import { dateText } from '../../utils/dates.js';
import { PickField } from './PickField.js';

/** With a `placeholder` the date is optional, and its picker opens on `suggested`. */
export function DateField({ control, name, label, placeholder, suggested }) {
  const { DatePicker } = useServices();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <PickField
      label={label}
      icon="calendar-blank-outline"
      text={value && dateText(value, 'EEE d MMM yyyy')}
      placeholder={placeholder}
      error={error?.message}
      onClear={placeholder && (() => onChange(null))}
      picker={(close) => (
        <DatePicker title={label} value={value ?? suggested} onPick={onChange} onClose={close} />
      )}
    />
  );
}
