import { useReducer } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAdapters } from '../ports/DeviceAdapters';
import { Text } from './Text';
import { createStyles, getBatchColor, RADIUS, useColors, type Colors } from './theme';

const EDGE_LENGTHS = { regular: 40, large: 88 };
type AvatarSize = keyof typeof EDGE_LENGTHS;

function AvatarImage({ uri }: { uri: string }) {
  const styles = useStyles();
  const [isLoaded, markLoaded] = useReducer(() => true, false);
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      onLoad={markLoaded}
      style={[StyleSheet.absoluteFill, isLoaded && styles.loadedImage]}
    />
  );
}

interface AvatarFrameProps {
  name: string;
  /** A path on the server, or the URI of a file on the device. */
  imagePath?: string | null;
  size?: AvatarSize;
  isRound?: boolean;
  color: keyof Colors;
  backgroundColor: string;
}

/** Draws the name's initial, which shows until the image has loaded, and whenever it cannot. */
function AvatarFrame({
  name,
  imagePath,
  size = 'regular',
  isRound,
  color,
  backgroundColor,
}: AvatarFrameProps) {
  const { serverUrl } = useAdapters();
  const edgeLength = EDGE_LENGTHS[size];
  const borderRadius = isRound ? edgeLength / 2 : RADIUS;
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[useStyles().frame, { width: edgeLength, height: edgeLength, borderRadius, backgroundColor }]}
    >
      <Text variant={size === 'large' ? 'display' : 'heading'} color={color} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
      {imagePath ? (
        <AvatarImage key={imagePath} uri={imagePath.startsWith('/') ? serverUrl + imagePath : imagePath} />
      ) : null}
    </View>
  );
}

export function Avatar({
  photoPath,
  ...props
}: {
  name: string;
  photoPath?: string | null;
  size?: AvatarSize;
}) {
  return (
    <AvatarFrame
      {...props}
      isRound
      imagePath={photoPath}
      color="muted"
      backgroundColor={useColors().mutedTint}
    />
  );
}

export function WorkspaceAvatar({
  logoPath,
  ...props
}: {
  name: string;
  logoPath?: string | null;
  size?: AvatarSize;
}) {
  return (
    <AvatarFrame {...props} imagePath={logoPath} color="brand" backgroundColor={useColors().brandTint} />
  );
}

export function BatchAvatar({ subject, colorIndex }: { subject: string; colorIndex: number }) {
  return <AvatarFrame name={subject} color="onBar" backgroundColor={getBatchColor(colorIndex)} />;
}

const useStyles = createStyles(() => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A wide logo is stored on white, and its margins must hide the initial.
  loadedImage: { backgroundColor: 'white' },
}));
