import { MAX_CHAT_MESSAGE_LENGTH, type ChatMessage } from '@tuition/core/live';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { nanoid } from 'nanoid';
import { memo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import { useFormat, useTranslate } from '../../../i18n';
import { BareTextInput, createStyles, IconButton, Row, spacing, Stack, Text, useAction } from '../../../ui';
import type { RoomSocket } from '../client/RoomSocket';
import type { JoinedRoom } from './useRoom';

/** The list follows new messages unless the reader has scrolled further up than this. */
const FOLLOW_DISTANCE = 80;

const MessageRow = memo(function ChatMessageRow({
  message,
  isOwn,
}: {
  message: ChatMessage;
  isOwn: boolean;
}) {
  const { formatTime } = useFormat();
  return (
    <Stack gap="none">
      <Row>
        <Text variant="label" color={isOwn ? 'brand' : 'text'} numberOfLines={1}>
          {message.name}
        </Text>
        <Text variant="caption">{formatTime(message.sentAt)}</Text>
      </Row>
      <Text selectable>{message.text}</Text>
    </Stack>
  );
});

function Composer({ socket }: { socket: RoomSocket }) {
  const t = useTranslate();
  const styles = useStyles();
  // The key changes with the text, so sending the same text again after a lost reply posts it once.
  const [draft, setDraft] = useState({ key: '', text: '' });
  const isEmpty = draft.text.trim() === '';
  const { runAction: sendDraft } = useAction(async () => {
    if (isEmpty) return;
    await socket.sendRequest('sendMessage', draft);
    setDraft((current) => (current === draft ? { key: '', text: '' } : current));
  });
  return (
    <Row gap="xs" style={styles.composer}>
      <Stack fills>
        <BareTextInput
          label={t('live.room.message')}
          placeholder={t('live.room.messagePlaceholder')}
          value={draft.text}
          onChangeText={(text) => setDraft({ key: nanoid(), text })}
          maxLength={MAX_CHAT_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
        />
      </Stack>
      <IconButton
        icon={SendHorizontal}
        color="brand"
        label={t('common.send')}
        isDisabled={isEmpty}
        onPress={sendDraft}
      />
    </Row>
  );
}

export function ChatPanel({ room: { client, state, view } }: { room: JoinedRoom }) {
  const t = useTranslate();
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isFollowingRef = useRef(true);

  function trackScrollPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    isFollowingRef.current =
      contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
  }

  function followNewMessages() {
    if (isFollowingRef.current) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        role="log"
        aria-label={t('live.room.chat')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
        onContentSizeChange={followNewMessages}
        onLayout={followNewMessages}
        contentContainerStyle={styles.messages}
      >
        {state.messages.length === 0 && <Text color="muted">{t('live.room.noMessages')}</Text>}
        {state.messages.map((message) => (
          <MessageRow key={message.id} message={message} isOwn={message.participantId === view.self.id} />
        ))}
      </ScrollView>
      <Composer socket={client.socket} />
    </>
  );
}

const useStyles = createStyles(() => ({
  messages: { gap: spacing.md, padding: spacing.lg },
  composer: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
}));
