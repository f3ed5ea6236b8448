import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FeedStatus } from '@/utils/feedStatus';

export const STATUS_ICONS: Record<Exclude<FeedStatus, 'current'>, LucideIcon> = {
  loading: Ellipsis,
  outdated: Clock,
  offline: WifiOff,
  unavailable: WifiOff,
  sourceDown: TriangleAlert,
  notConnected: Unplug,
};
