import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslate } from '../../../i18n';
import { createStyles, IconButton, Row, spacing, Text, ToggleIconButton } from '../../../ui';
import type { DrawingTool } from './drawing';

const TOOLS = [
  { name: 'tick', icon: Check },
  { name: 'cross', icon: X },
  { name: 'pen', icon: PenLine },
  { name: 'eraser', icon: Eraser },
] as const;

interface DrawingToolbarProps {
  tool: DrawingTool;
  canUndo: boolean;
  onToolChange: (tool: DrawingTool) => void;
  onUndo: () => void;
  /** The pen takes every drag, so it comes with buttons that scroll. */
  onScroll: (direction: 1 | -1) => void;
}

export function DrawingToolbar({ tool, canUndo, onToolChange, onUndo, onScroll }: DrawingToolbarProps) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.toolbar}>
      <Row gap="none" role="radiogroup" aria-label={t('submissions.drawingTool')}>
        {TOOLS.map(({ name, icon }) => (
          <ToggleIconButton
            key={name}
            role="radio"
            icon={icon}
            label={t(`submissions.tools.${name}`)}
            isSelected={name === tool}
            onPress={() => onToolChange(name)}
          />
        ))}
      </Row>
      <IconButton
        icon={Undo2}
        color="text"
        label={t('submissions.undo')}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Row fills gap="none" justify="flex-end">
        {tool === 'pen' ? (
          <>
            <IconButton icon={ChevronUp} label={t('submissions.scrollUp')} onPress={() => onScroll(-1)} />
            <IconButton icon={ChevronDown} label={t('submissions.scrollDown')} onPress={() => onScroll(1)} />
          </>
        ) : (
          <Text variant="caption" align="right" numberOfLines={2} style={styles.hint}>
            {t(tool === 'eraser' ? 'submissions.eraseHint' : 'submissions.stampHint')}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  hint: { paddingRight: spacing.sm },
}));
