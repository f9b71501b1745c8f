import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../../i18n';
import { createStyles, IconButton, RADIUS, spacing, useIsStackedLayout, useIsWideLayout } from '../../../ui';
import { useKeyboardHeight } from '../../../ui/keyboard';
import { ControlBar } from './ControlBar';
import { RoomNotices } from './RoomNotices';
import { RoomPanels } from './RoomPanels';
import { Stage } from './Stage';
import type { JoinedRoom } from './useRoom';

const PANEL_WIDTH = 360;
/** The room scrolls when the video and a notice leave less than this, as on a small phone or with large text. */
const MIN_PANEL_HEIGHTS = { regular: 216, stacked: 300 };
/** Above the ratio of an upright phone whose window has been shortened by the keyboard. */
const LANDSCAPE_ASPECT_RATIO = 1.5;

/** A phone shows the video above the panels, or in their place when it is enlarged or turned on its side. */
export function RoomLayout({ room, onEnd }: { room: JoinedRoom; onEnd: () => Promise<void> }) {
  const t = useTranslate();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isWide = useIsWideLayout();
  const minPanelHeight = MIN_PANEL_HEIGHTS[useIsStackedLayout() ? 'stacked' : 'regular'];
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const isLandscapePhone = !isWide && width / height > LANDSCAPE_ASPECT_RATIO;
  const canEnlarge = !isWide && !isLandscapePhone;
  const isStageFilling = !canEnlarge || isEnlarged;
  return (
    <View style={[styles.fill, isWide && styles.wideFrame]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isWide ? styles.columns : styles.rows}
      >
        <View style={isStageFilling && styles.fill}>
          <Stage room={room} fills={isStageFilling} />
          {canEnlarge && (
            <View style={styles.enlargeButton}>
              <IconButton
                color="onBar"
                icon={isEnlarged ? Minimize : Maximize}
                label={t(isEnlarged ? 'live.controls.shrinkVideo' : 'live.controls.enlargeVideo')}
                onPress={() => setIsEnlarged(!isEnlarged)}
              />
            </View>
          )}
          <RoomNotices room={room} />
        </View>
        <View
          style={[
            isWide ? styles.sidePanels : styles.fill,
            !isKeyboardVisible && { minHeight: minPanelHeight },
            !isWide && isStageFilling && styles.hidden,
          ]}
        >
          <View style={StyleSheet.absoluteFill}>
            <RoomPanels room={room} />
          </View>
        </View>
      </ScrollView>
      {!isKeyboardVisible && <ControlBar room={room} onEnd={onEnd} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.surface },
  columns: { flex: 1, flexDirection: 'row' },
  rows: { flexGrow: 1 },
  wideFrame: {
    marginBottom: spacing.sm,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  sidePanels: { width: PANEL_WIDTH, borderLeftColor: colors.rule, borderLeftWidth: 1 },
  enlargeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: colors.scrim,
  },
  hidden: { display: 'none' },
}));
