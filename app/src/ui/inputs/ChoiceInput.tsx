import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Chips, type SingleChoiceProps } from '../Chips';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Stack } from '../layout';
import { ListRow } from '../ListRow';
import { useListSearch } from '../useListSearch';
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

function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: Omit<SingleChoiceProps<Value>, 'label'>) {
  const { matchingItems, searchInput, noMatchState } = useListSearch(options, (option) => option.label);
  return (
    <>
      {searchInput && <Stack padding="lg">{searchInput}</Stack>}
      {matchingItems?.map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          trailing={option.value === value && <Icon icon={Check} color="brand" />}
          onPress={() => onChange(option.value)}
        />
      ))}
      {noMatchState && <EmptyState {...noMatchState} />}
    </>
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
      renderPicker={(closePicker) => (
        <OptionList
          options={options}
          value={value}
          onChange={(newValue) => {
            onChange(newValue);
            closePicker();
          }}
        />
      )}
    />
  );
}
