import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '@/shared/device/clipboard';

export const clipboard: Clipboard = {
  read: () => SystemClipboard.getString(),
};
