import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { STATES } from '@/constants/states';
import type { StateCode } from '@/services/api';
import { SPACING } from '@/theme';

/** Ends a list of incidents: names their source and says that the list is not complete. */
export function SourceNote({ stateCode }: { stateCode: StateCode }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText" style={styles.note}>
      {t('feed.sourceNote', { source: STATES[stateCode].sourceName })}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.lg } });
