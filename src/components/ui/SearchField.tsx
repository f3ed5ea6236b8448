import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type ScrollViewProps } from 'react-native';
import { createThemedStyles, FONT_FAMILY, RADIUS, SPACING, useAppTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The API's limit for search text. */
const MAX_LENGTH = 100;

/** Keyboard behavior of a scroll view that shows search results. */
export const SEARCH_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  // The browser treats every scroll event as a drag, including those caused by typing.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { palette, dark } = useAppTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          color="icon"
          label={t('common.clearSearch')}
          style={styles.clearButton}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: 46,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  clearableInput: { paddingRight: 48 },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: SPACING.xs },
}));
