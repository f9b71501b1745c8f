import { useState, type ReactNode } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { spacing } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

interface PickerInputProps extends FieldFrameProps {
  icon: IconComponent;
  valueText: string | null;
  placeholder?: string;
  isFlush?: boolean;
  renderPicker: (closePicker: () => void) => ReactNode;
}

const BOX_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: spacing.sm,
} as const;

/** A field whose value is picked in a sheet. */
export function PickerInput({
  icon,
  valueText,
  placeholder = '',
  isFlush,
  renderPicker,
  ...frameProps
}: PickerInputProps) {
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, BOX_LAYOUT, Boolean(frameProps.error) && styles.invalidBox]}
      >
        <Text color={valueText ? 'text' : 'muted'}>{valueText ?? placeholder}</Text>
        <Icon icon={icon} />
      </Touchable>
      {isOpen && (
        <Sheet title={frameProps.label} isFlush={isFlush} onClose={closePicker}>
          {renderPicker(closePicker)}
        </Sheet>
      )}
    </FieldFrame>
  );
}
