import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Chips, type SingleChoiceProps } from '../Chips';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

type ChoiceInputProps<Value> = SingleChoiceProps<Value> & FieldFrameProps;

/** One choice among a few, all in view. */
export function ChoiceInput<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceInputProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <Chips label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** One choice among many, picked in a sheet. */
export function SelectInput<Value extends string | number>({
  options,
  value,
  onChange,
  ...props
}: ChoiceInputProps<Value> & { placeholder?: string }) {
  return (
    <PickerInput
      {...props}
      isFlush
      icon={ChevronDown}
      valueText={options.find((option) => option.value === value)?.label ?? null}
      renderPicker={(closePicker) =>
        options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            trailing={option.value === value && <Icon icon={Check} color="brand" />}
            onPress={() => {
              onChange(option.value);
              closePicker();
            }}
          />
        ))
      }
    />
  );
}
