import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Film from 'lucide-react-native/icons/film';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Trash2 from 'lucide-react-native/icons/trash-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';

const ICONS = {
  add: CirclePlus,
  alert: CircleAlert,
  arrowRight: ArrowRight,
  back: ChevronLeft,
  bell: Bell,
  bellOff: BellOff,
  check: Check,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  clipboard: Clipboard,
  close: X,
  copy: Copy,
  download: ArrowDownToLine,
  film: Film,
  history: History,
  info: Info,
  layers: Layers,
  link: Link,
  mail: Mail,
  moon: Moon,
  more: EllipsisVertical,
  music: Music,
  offline: WifiOff,
  pause: Pause,
  pencil: Pencil,
  phone: Smartphone,
  play: Play,
  plus: Plus,
  radioOff: Circle,
  radioOn: CircleCheck,
  retry: RotateCw,
  scale: Scale,
  scissors: Scissors,
  search: Search,
  settings: Settings2,
  share: Share2,
  shield: ShieldCheck,
  sun: Sun,
  trash: Trash2,
  videoOff: VideoOff,
  wifi: Wifi,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  name,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps): ReactNode {
  const Glyph = ICONS[name];
  const colorValue = useColors()[color];
  return (
    <Glyph
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
      style={styles.icon}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
