import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '@/theme';
import { AppText } from './AppText';

interface PublishedValueProps {
  value: string | null;
  variant: TextVariant;
}

/** A value from a source, or the statement that the source does not publish it. */
export function PublishedValue({ value, variant }: PublishedValueProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant={value === null ? 'small' : variant} style={styles.value}>
      {value ?? t('common.notPublished')}
    </AppText>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
