import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FavoritesSection } from '@/components/department/FavoritesSection';
import { SearchResults } from '@/components/department/SearchResults';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { Screen } from '@/components/navigation/Screen';
import { SyncFailureNotice } from '@/components/notifications/SyncFailureNotice';
import { AppText } from '@/components/ui/AppText';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SEARCH_SCROLL_PROPS, SearchField } from '@/components/ui/SearchField';
import { MIN_QUERY_LENGTH } from '@/hooks/useDepartmentSearch';
import { useFavoritesRefresh } from '@/hooks/useFavoritesRefresh';
import { selectFavorites } from '@/store/favorites';
import { useAppSelector } from '@/store/hooks';
import { CENTERED_CONTENT, SPACING } from '@/theme';

export function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const hasFavorites = useAppSelector((state) => selectFavorites(state).length > 0);
  const refreshFavorites = useFavoritesRefresh();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';

  function changeSearchText(text: string): void {
    setSearchText(text);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('common.tabs.Departments')}
      onRefresh={hasFavorites ? refreshFavorites : undefined}
    >
      <View style={styles.searchField}>
        <SearchField
          value={searchText}
          onChangeText={changeSearchText}
          placeholder={t('departments.searchPlaceholder')}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<PullToRefresh onRefresh={refreshFavorites} />}
        {...SEARCH_SCROLL_PROPS}
        contentContainerStyle={styles.content}
      >
        {!isSearching && <LinkIntroduction style={styles.notice} />}
        {!isSearching && <SyncFailureNotice style={styles.notice} />}
        <FavoritesSection isCollapsed={isSearching} />
        {query.length >= MIN_QUERY_LENGTH && <SearchResults query={query} />}
        {isSearching && query.length < MIN_QUERY_LENGTH && (
          <AppText variant="small" color="secondaryText" style={styles.hint}>
            {t('departments.queryTooShort', { minLength: MIN_QUERY_LENGTH })}
          </AppText>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { ...CENTERED_CONTENT, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { ...CENTERED_CONTENT, paddingBottom: SPACING.xxl },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  hint: { padding: SPACING.xl, textAlign: 'center' },
});
