import { Platform } from 'react-native';

if (Platform.OS === 'ios') throw new Error('react-native-vision-camera-barcode-scanner is not linked on iOS');

export const CodeScanner = 'CodeScanner';
