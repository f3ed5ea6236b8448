import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IncidentType } from '@/services/api';

export const INCIDENT_TYPE_ICONS: Record<IncidentType, LucideIcon> = {
  fire: Flame,
  technical: Wrench,
  hazmat: FlaskConical,
  rescue: LifeBuoy,
  other: Ellipsis,
};
