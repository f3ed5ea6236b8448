export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const RADIUS = { badge: 6, card: 10, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 54;
/** Apply it to a scroll view's content, so that the whole window width scrolls. */
export const CENTERED_CONTENT = { width: '100%', maxWidth: 1000, alignSelf: 'center' } as const;
/** Window width from which lists become side panels and the tab bar a rail. */
export const WIDE_LAYOUT_WIDTH = 900;
