import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useContext } from 'react';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import { useTranslate } from '../i18n';
import { Button, type Action } from './Button';
import { OpenPlansContext } from './feedback';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { createStyles, RADIUS, spacing, useColors, useFontScale, type Tone } from './theme';

/** The action moves below a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 180;

const ICONS_BY_TONE = {
  muted: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone = 'info',
  text,
  icon,
  action,
}: {
  tone?: Tone;
  text: string;
  icon?: IconComponent;
  action?: Action;
}) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      wraps
      gap="none"
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row gap="md" style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * useFontScale() }]}>
        <Icon icon={icon ?? ICONS_BY_TONE[tone]} color={tone} />
        <Text>{text}</Text>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

/** Shows any error in the user's words. A plan limit gets a link to the Plan screen. */
export function ErrorNotice({ error }: { error: unknown }) {
  const t = useTranslate();
  const openPlans = useContext(OpenPlansContext);
  if (!error) return null;
  const { key, params } = getErrorMessage(error);
  const action =
    openPlans && hasErrorCode(error, 'PLAN_LIMIT')
      ? { label: t('common.seePlans'), onPress: openPlans }
      : undefined;
  return <Notice tone="danger" text={t(key, params)} action={action} />;
}

const useStyles = createStyles(() => ({
  notice: { borderRadius: RADIUS, paddingHorizontal: spacing.md },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
}));
