import { MAX_ANSWER_LENGTH } from '@tuition/core/exams';
import { normalizeSymbols, parseMillionths } from '@tuition/core/questions';
import Diff from 'lucide-react-native/icons/diff';
import { useTranslate } from '../../../i18n';
import { BareTextInput, IconButton, Row, Stack, Text } from '../../../ui';

/** It has a sign button, because the decimal keypad of iOS has no minus key. */
export function NumberInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
}) {
  const t = useTranslate();
  const isInvalid = /\d/.test(value) && parseMillionths(value) === null;

  function changeText(text: string) {
    onChange(
      normalizeSymbols(text)
        .replace(/[^\d.-]/g, '')
        .slice(0, MAX_ANSWER_LENGTH),
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Stack fills>
          <BareTextInput
            label={label}
            inputMode="decimal"
            isInvalid={isInvalid}
            value={value}
            onChangeText={changeText}
          />
        </Stack>
        <IconButton
          icon={Diff}
          label={t('exams.changeSign')}
          onPress={() => changeText(value.startsWith('-') ? value.slice(1) : `-${value}`)}
        />
      </Row>
      {isInvalid && (
        <Text role="alert" variant="caption" color="danger">
          {t('exams.invalidNumber')}
        </Text>
      )}
    </Stack>
  );
}
