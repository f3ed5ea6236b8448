import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Shows the selected day and opens the platform's date picker. */
export function DateButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Button
      icon={hasLargeText ? undefined : Calendar}
      label={label}
      aria-label={t('history.chooseDay', { date: label })}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
