import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../i18n';
import { IconButton } from './Button';
import { useFieldScrollProps } from './keyboard';
import { Row } from './layout';
import { MAX_HEADING_SCALE, Text } from './Text';
import { createStyles, RADIUS, spacing, useIsWideLayout } from './theme';
import { ToastOutlet } from './ToastOutlet';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
  /** Defaults to true, so a sheet is normally opened by rendering it. */
  isVisible?: boolean;
  /** Called on iOS once the sheet has left the screen after `isVisible` became false. */
  onDismiss?: () => void;
  /** Lets rows reach the edges. */
  isFlush?: boolean;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isVisible = true,
  onDismiss,
  isFlush,
}: SheetProps) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFieldScrollProps();
  const isWide = useIsWideLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the content already leaves free.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, isWide && styles.centered, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isWide ? styles.dialog : { paddingLeft: insets.left, paddingRight: insets.right },
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row wraps={false} justify="space-between" style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={MAX_HEADING_SCALE}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            {...scrollProps}
            contentContainerStyle={isFlush ? styles.flushContent : styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
  },
  dialog: { width: 460, marginBottom: spacing.xl, borderRadius: RADIUS * 2 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  flushContent: { paddingBottom: spacing.md },
}));
