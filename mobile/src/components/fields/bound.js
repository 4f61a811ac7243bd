import { useController } from 'react-hook-form';
import { ChipGroup } from '../controls/Chip';
import { ChoiceGroup } from '../controls/ChoiceCard';
import { Stepper } from '../controls/Stepper';
import { Checkbox, Switch } from '../controls/toggles';
import { DateField } from './DateField';
import { Field } from './Field';

/** Every control takes `value`, `onChange` and `error`, so one wrapper ties any of them to a form. */
export const bind = (Control) =>
  function Bound({ control, name, ...rest }) {
    const { field, fieldState } = useController({ control, name });
    return <Control value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />;
  };

export const FormCheckbox = bind(Checkbox);
export const FormChips = bind(ChipGroup);
export const FormChoices = bind(ChoiceGroup);
export const FormDateField = bind(DateField);
export const FormStepper = bind(Stepper);
export const FormSwitch = bind(Switch);

/** A text field also hands the form its input, so that the first one in error takes focus. */
export function FormField({ control, name, ...rest }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field ref={ref} value={value} onChange={onChange} onBlur={onBlur} error={fieldState.error?.message} {...rest} />
  );
}
