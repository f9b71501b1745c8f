import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { Icon } from '../Icon';
import { useScaledTextStyle } from '../Text';
import { createStyles, spacing, typography, useColors } from '../theme';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

const SEARCH_DEBOUNCE_MS = 250;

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
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      {...props}
      style={[
        inputStyles.box,
        useScaledTextStyle(styles.text),
        props.multiline && styles.multiline,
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
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchText: { paddingLeft: 40 },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
}));
