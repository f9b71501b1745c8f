import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

/** Always black on white with a quiet zone, because scanners misread an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <QrCodeSvg value={text} size={216} quietZone={16} />
    </View>
  );
}
