import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { Icon } from '../Icon';
import { useScaledTextStyle } from '../Text';
import { createStyles, spacing, typography, useColors, useFontScale } from '../theme';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

const SEARCH_DEBOUNCE_MS = 250;
const MULTILINE_MIN_HEIGHT = 104;

type NativeProps = ComponentProps<typeof NativeTextInput>;
export type TextInputProps = NativeProps & FieldFrameProps;

/** A text box without a visible label, for a table cell or a message composer. */
export function BareTextInput({
  label,
  isInvalid,
  style,
  ...props
}: NativeProps & { label: string; isInvalid?: boolean }) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      {...props}
      style={[
        inputStyles.box,
        useScaledTextStyle(styles.text),
        props.multiline && { minHeight: MULTILINE_MIN_HEIGHT * fontScale, textAlignVertical: 'top' },
        isInvalid && inputStyles.invalidBox,
        style,
      ]}
    />
  );
}

export function TextInput({ label, isOptional, hint, error, ...props }: TextInputProps) {
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <BareTextInput label={label} isInvalid={Boolean(error)} {...props} />
    </FieldFrame>
  );
}

/** Calls `onSearch` with the trimmed text once the user pauses typing. */
export function SearchInput({ label, onSearch }: { label: string; onSearch: (text: string) => void }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <View style={styles.search}>
      <BareTextInput
        label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        maxLength={80}
        enterKeyHint="search"
        autoCorrect={false}
        style={styles.searchText}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  text: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, color: colors.text },
  search: { justifyContent: 'center' },
  searchText: { paddingLeft: 40 },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
}));
