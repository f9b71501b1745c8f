import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../i18n';
import { Button } from './Button';
import { FeedbackContext, type ConfirmRequest, type Feedback } from './feedback';
import { useKeyboardHeight } from './keyboard';
import { Stack } from './layout';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { createStyles, RADIUS, spacing } from './theme';
import { ToastOutletsContext } from './ToastOutlet';

const TOAST_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 8_000;
/** Clears a tab bar and a pinned button. */
const TOAST_BOTTOM_OFFSET = 140;

type Toast = { text: string } | { error: unknown };
type PendingConfirmation = ConfirmRequest & { resolve: (isConfirmed: boolean) => void };

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const feedback = useMemo(
    (): Feedback => ({
      showToast: (text) => setToast({ text }),
      showError: (error) => setToast({ error }),
      confirmAction: (request) => new Promise((resolve) => setConfirmation({ ...request, resolve })),
    }),
    [],
  );

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), 'error' in toast ? ERROR_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answerConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  const toastView = toast && (
    <View
      style={[
        styles.toastFrame,
        {
          bottom: insets.bottom + keyboardHeight + TOAST_BOTTOM_OFFSET,
          pointerEvents: 'error' in toast ? 'auto' : 'none',
        },
      ]}
    >
      {'error' in toast ? (
        <ErrorNotice error={toast.error} />
      ) : (
        <View role="status" aria-live="polite" style={styles.toast}>
          <Text color="surface">{toast.text}</Text>
        </View>
      )}
    </View>
  );

  return (
    <FeedbackContext value={feedback}>
      <ToastOutletsContext value={{ toastView, topOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        {outletIds.length === 0 && toastView}
        {confirmation && (
          <Sheet title={confirmation.title} onClose={() => answerConfirmation(false)}>
            <Text>{confirmation.message}</Text>
            <Stack gap="sm">
              <Button
                variant={confirmation.isDestructive === false ? 'primary' : 'danger'}
                label={confirmation.confirmLabel}
                onPress={() => answerConfirmation(true)}
              />
              <Button variant="text" label={t('common.cancel')} onPress={() => answerConfirmation(false)} />
            </Stack>
          </Sheet>
        )}
      </ToastOutletsContext>
    </FeedbackContext>
  );
}

const useStyles = createStyles((colors) => ({
  toastFrame: { position: 'absolute', alignSelf: 'center', maxWidth: 480, marginHorizontal: spacing.lg },
  toast: {
    backgroundColor: colors.text,
    borderRadius: RADIUS,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
