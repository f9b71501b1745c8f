import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { createStyles, RADIUS, spacing, useIsWideLayout } from '../../../ui';
import { ControlBar } from './ControlBar';
import { RoomNotices } from './RoomNotices';
import { RoomPanels } from './RoomPanels';
import { Stage } from './Stage';
import type { JoinedRoom } from './useRoom';

const PANEL_WIDTH = 360;
/** Above the ratio of an upright phone whose window has been shortened by the keyboard. */
const LANDSCAPE_ASPECT_RATIO = 1.5;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** An upright phone shows the video above the panels. A phone on its side gives the video the whole screen. */
export function RoomLayout({ room, onEnd }: { room: JoinedRoom; onEnd: () => Promise<void> }) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isLandscapePhone = !isWide && width / height > LANDSCAPE_ASPECT_RATIO;
  const isStageFilling = isWide || isLandscapePhone;
  return (
    <View style={[styles.fill, isWide && styles.wideFrame]}>
      <View style={[styles.fill, isWide && styles.columns]}>
        <View style={isStageFilling && styles.fill}>
          <Stage room={room} fills={isStageFilling} />
          <RoomNotices room={room} />
        </View>
        <View style={[isWide ? styles.sidePanels : styles.fill, isLandscapePhone && styles.hidden]}>
          <RoomPanels room={room} />
        </View>
      </View>
      {!isKeyboardVisible && <ControlBar room={room} onEnd={onEnd} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.surface },
  columns: { flexDirection: 'row' },
  wideFrame: {
    marginBottom: spacing.sm,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  sidePanels: { width: PANEL_WIDTH, borderLeftColor: colors.rule, borderLeftWidth: 1 },
  hidden: { display: 'none' },
}));
