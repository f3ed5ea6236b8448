import type { IncidentType } from '@/services/api';

const WHITE = '#FFFFFF';
const NEAR_BLACK = '#11181C';

export const LIGHT_PALETTE = {
  background: WHITE,
  text: NEAR_BLACK,
  secondaryText: '#5F676D',
  icon: '#687076',
  activeTab: '#087092',
  activeTabContainer: '#DCEEF6',
  accent: '#087092',
  onAccent: WHITE,
  accentContainer: '#EBF5FA',
  activeSwitchTrack: '#8CBDCF',
  card: '#F1F1F1',
  cardDivider: '#DADBDC',
  /** Fill of controls and cards that float above the map. */
  overlay: WHITE,
  divider: '#ECEDEF',
  outline: '#CFD0D1',
  favorite: '#B87400',
  active: '#C40000',
  activeContainer: '#FDE8E7',
  stale: '#FC9E23',
  onStale: NEAR_BLACK,
  warning: '#8A4B00',
  warningContainer: '#FFF1DC',
  backdrop: 'rgba(17, 24, 28, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#151718',
  text: '#ECEDEE',
  secondaryText: '#A9AFB4',
  icon: '#9BA1A6',
  activeTab: WHITE,
  activeTabContainer: '#243A45',
  accent: '#5DB8DE',
  onAccent: NEAR_BLACK,
  accentContainer: '#1C2A31',
  activeSwitchTrack: '#38667A',
  card: '#25282A',
  cardDivider: '#3C4043',
  overlay: '#25282A',
  divider: '#26292B',
  outline: '#45494C',
  favorite: '#EBA834',
  active: '#FF8A80',
  activeContainer: '#3B1C1B',
  stale: '#FC9E23',
  onStale: NEAR_BLACK,
  warning: '#FFC069',
  warningContainer: '#382A14',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Visible on light and on dark backgrounds. */
export const HOVER_TINT = 'rgba(128, 128, 128, 0.07)';

/** Equal in both themes. */
export const INCIDENT_TYPE_COLORS: Record<IncidentType, { fill: string; label: string }> = {
  fire: { fill: '#E00000', label: WHITE },
  technical: { fill: '#006BE6', label: WHITE },
  hazmat: { fill: '#65D82D', label: NEAR_BLACK },
  rescue: { fill: '#FC9E23', label: NEAR_BLACK },
  other: { fill: '#DFE2E5', label: NEAR_BLACK },
};
