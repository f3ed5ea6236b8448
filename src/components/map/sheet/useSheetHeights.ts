import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@/store/hooks';
import { TAB_BAR_HEIGHT } from '@/theme';
import type { StateFeed } from '@/hooks/useStateFeed';

export const SHEET_INDEX = { collapsed: 0, resting: 1, expanded: 2 };

// Estimates for the narrowest phone, so that the sheet need not wait for a layout.
const CHIPS_AND_FOOTER_HEIGHT = 98;
const ROW_HEIGHT = 71;
const NOTICE_HEIGHT = 84;
const RETRY_BUTTON_HEIGHT = 48;
const INTRODUCTION_HEIGHT = 104;

const MIN_RESTING_FRACTION = 0.3;
const MAX_RESTING_FRACTION = 0.68;
/** Height over width at which Lower Austria fits at full width, above the legend. */
const SUFFICIENT_MAP_ASPECT_RATIO = 1.06;

export interface SheetHeights {
  collapsed: number;
  resting: number;
}

/** At rest, the sheet shows what comes first in the list, and more rows if the map has room to spare. */
export function useSheetHeights(
  { status, incidents }: StateFeed,
  handleHeight: number,
  statusBarHeight: number,
): SheetHeights {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasIntroduction = useAppSelector((state) => !state.settings.isIntroductionDismissed);
  const hasNotice = incidents.length === 0 && status !== 'loading';

  const barsHeight = TAB_BAR_HEIGHT + CHIPS_AND_FOOTER_HEIGHT * fontScale;
  const availableHeight = height - insets.top - insets.bottom - barsHeight - statusBarHeight;
  const headerHeight =
    (hasIntroduction ? INTRODUCTION_HEIGHT : 0) +
    (hasNotice ? NOTICE_HEIGHT : 0) +
    (status === 'unavailable' ? RETRY_BUTTON_HEIGHT : 0);
  const preferredHeight = Math.max(
    handleHeight + Math.max(headerHeight, ROW_HEIGHT) * fontScale,
    availableHeight * MIN_RESTING_FRACTION,
    availableHeight - width * SUFFICIENT_MAP_ASPECT_RATIO,
  );
  const resting = Math.round(Math.min(preferredHeight, availableHeight * MAX_RESTING_FRACTION));
  // Snap points must ascend.
  return { collapsed: handleHeight, resting: Math.max(resting, handleHeight + 1) };
}
