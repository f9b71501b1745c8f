import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import { Stack, Tabs } from '../../../ui';
import { ChatPanel } from './ChatPanel';
import { PeoplePanel } from './PeoplePanel';
import type { JoinedRoom } from './useRoom';

type PanelName = 'people' | 'chat';

export function RoomPanels({ room }: { room: JoinedRoom }) {
  const t = useTranslate();
  const { messages } = room.state;
  const isHost = room.view.self.role === 'host';
  const [panelName, setPanelName] = useState<PanelName>(isHost ? 'people' : 'chat');
  const [readUntil, setReadUntil] = useState('');
  const unreadCount = panelName === 'chat' ? 0 : messages.filter(({ sentAt }) => sentAt > readUntil).length;
  const handCount = isHost ? room.view.others.filter(({ isHandRaised }) => isHandRaised).length : 0;

  function openPanel(name: PanelName) {
    if (panelName === 'chat') setReadUntil(messages.at(-1)?.sentAt ?? '');
    setPanelName(name);
  }

  return (
    <>
      <Tabs<PanelName>
        label={t('live.room.panels')}
        value={panelName}
        onChange={openPanel}
        options={[
          {
            value: 'people',
            label:
              handCount > 0 ? t('live.room.peopleWithHands', { count: handCount }) : t('live.room.people'),
          },
          {
            value: 'chat',
            label: unreadCount > 0 ? t('live.room.chatWithUnread', { unreadCount }) : t('live.room.chat'),
          },
        ]}
      />
      {panelName === 'people' && <PeoplePanel room={room} />}
      {/* The chat stays mounted, so that a half-typed message survives a look at the people. */}
      <Stack fills gap="none" style={panelName !== 'chat' && { display: 'none' }}>
        <ChatPanel room={room} />
      </Stack>
    </>
  );
}
