import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { usePageTitle } from '@/hooks/usePageTitle';
import { CENTERED_CONTENT, SPACING } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Title of the browser tab. Defaults to `title`. */
  pageTitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Adds a refresh button before `actions`. */
  onRefresh?: () => Promise<unknown>;
}

function HeaderRefreshButton({ onRefresh }: Required<Pick<ScreenProps, 'onRefresh'>>): ReactNode {
  const manualRefresh = useManualRefresh(onRefresh);
  return <RefreshButton {...manualRefresh} />;
}

/** The frame of a screen: safe area and header, with a back button outside the tabs. */
export function Screen({
  title,
  pageTitle = title,
  actions,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  usePageTitle(pageTitle);
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'display' : 'title'}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {onRefresh && <HeaderRefreshButton onRefresh={onRefresh} />}
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CENTERED_CONTENT,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tabHeader: { minHeight: 64, paddingLeft: SPACING.md },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
