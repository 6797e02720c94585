/** Icons are imported one by one, because Metro would bundle all of Lucide. */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookA from 'lucide-react-native/icons/book-a';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileOutput from 'lucide-react-native/icons/file-output';
import FilePlus from 'lucide-react-native/icons/file-plus';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

const ICONS = {
  add: Plus,
  alert: TriangleAlert,
  ask: MessageCircle,
  back: ChevronLeft,
  bookmark: Bookmark,
  check: Check,
  checked: CircleCheck,
  close: X,
  collapse: ChevronUp,
  copy: Copy,
  delete: Trash,
  dictionary: BookA,
  download: Download,
  edit: Pencil,
  expand: ChevronDown,
  export: FileOutput,
  forward: ChevronRight,
  generate: Sparkles,
  importAudio: FilePlus,
  info: Info,
  language: Languages,
  menu: Menu,
  microphone: Mic,
  microphoneOff: MicOff,
  more: EllipsisVertical,
  newChat: SquarePen,
  pause: Pause,
  play: Play,
  privacy: ShieldCheck,
  queue: ListOrdered,
  retry: RefreshCw,
  search: Search,
  send: ArrowUp,
  settings: Settings,
  share: Share2,
  skipBack: RotateCcw,
  skipForward: RotateCw,
  speak: Volume2,
  stop: Square,
  storage: HardDrive,
  unchecked: Circle,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  name,
  color = 'blue',
  size = 22,
  isFilled = false,
}: IconProps): React.JSX.Element {
  const colorValue = usePalette()[color];
  const Glyph = ICONS[name];
  return (
    <Glyph
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
      style={{ minWidth: size }}
      aria-hidden
    />
  );
}
