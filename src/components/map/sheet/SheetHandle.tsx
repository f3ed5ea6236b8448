import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { ClearFilterButton, ListSummary } from '../list/ListSummary';
import type { SheetProps } from './sheetProps';
import { SHEET_INDEX } from './useSheetHeights';

export const DEFAULT_HANDLE_HEIGHT = 60;

export type SheetHandleProps = Pick<SheetProps, 'model' | 'index' | 'onIndexChange'> &
  Pick<ViewProps, 'onLayout'>;

/** The top of the sheet. As a button, it moves the sheet without a drag. */
export function SheetHandle({
  model: { feed, list },
  index,
  onIndexChange,
  onLayout,
}: SheetHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isExpanded = index === SHEET_INDEX.expanded;
  return (
    <View style={styles.handle} onLayout={onLayout}>
      <View style={styles.grabber} />
      <Touchable
        testID="sheet-handle"
        aria-expanded={isExpanded}
        accessibilityHint={t(isExpanded ? 'map.list.collapse' : 'map.list.expand')}
        style={styles.toggle}
        onPress={() => onIndexChange(isExpanded ? SHEET_INDEX.resting : SHEET_INDEX.expanded)}
      >
        <ListSummary feed={feed} list={list} />
        {!list.filter && <Icon icon={isExpanded ? ChevronDown : ChevronUp} />}
      </Touchable>
      <ClearFilterButton list={list} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  grabber: {
    position: 'absolute',
    top: 5,
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 13,
    minHeight: TOUCH_TARGET_SIZE,
    paddingBottom: SPACING.sm,
  },
}));
