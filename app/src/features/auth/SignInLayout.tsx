import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n';
import { createStyles, Icon, Row, spacing, Stack, Text, useIsStackedLayout, useIsWideLayout } from '../../ui';
import { useFieldScrollProps } from '../../ui/keyboard';
import { LanguageChoice } from './LanguageChoice';

export function SignInLayout({ children }: { children: ReactNode }) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFieldScrollProps();
  const isWide = useIsWideLayout();
  const isStacked = useIsStackedLayout();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { borderTopWidth: insets.top }]}
    >
      <ScrollView {...scrollProps} contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        <View style={[styles.brandPane, isWide && styles.widePane]}>
          <Stack gap="sm" style={styles.column}>
            <Row style={styles.logo}>
              <Icon icon={NotebookText} color="onBar" size={28} />
              <Text variant="title" color="onBar">
                {t('common.appName')}
              </Text>
            </Row>
            <Text role="heading" aria-level={1} variant="display" color="onBar">
              {t('auth.headline')}
            </Text>
            {!isStacked && <Text color="onBarMuted">{t('auth.tagline')}</Text>}
          </Stack>
        </View>
        <View style={[isWide && styles.widePane, { paddingBottom: insets.bottom }]}>
          <Stack style={styles.column}>
            <LanguageChoice />
            {children}
          </Stack>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  // The top border keeps the form from scrolling under the status bar.
  screen: { flex: 1, backgroundColor: colors.surface, borderTopColor: colors.bar },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  brandPane: { backgroundColor: colors.bar, paddingTop: spacing.xl },
  widePane: { flex: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.xl },
  logo: { marginBottom: spacing.lg },
}));
