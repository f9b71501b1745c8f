import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '../../../i18n';
import {
  createStyles,
  IconButton,
  RADIUS,
  Row,
  spacing,
  Text,
  Touchable,
  useIsWideLayout,
} from '../../../ui';
import { SavedCommentsSheet } from './SavedCommentsSheet';
import { useSavedComments } from './useSavedComments';

/** The tutor's reusable comments, each added to the feedback with one tap. `leading` comes before them. */
export function CommentBar({ leading, onPick }: { leading: ReactNode; onPick: (comment: string) => void }) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { comments } = useSavedComments();
  const [isEditing, setIsEditing] = useState(false);
  const buttons = (
    <Row wraps={isWide} fills={isWide} style={styles.buttons}>
      {leading}
      {comments?.map((comment) => (
        <Touchable key={comment} onPress={() => onPick(comment)} style={styles.target}>
          <View style={styles.comment}>
            <Text variant="caption" color="text" numberOfLines={1}>
              {comment}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
  return (
    <Row gap="none" align="flex-end">
      {isWide ? (
        buttons
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {buttons}
        </ScrollView>
      )}
      <IconButton
        icon={MessageSquarePlus}
        label={t('submissions.editComments')}
        isDisabled={!comments}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SavedCommentsSheet onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  buttons: { rowGap: 0 },
  target: { justifyContent: 'center', maxWidth: 240 },
  comment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.mutedTint,
  },
}));
