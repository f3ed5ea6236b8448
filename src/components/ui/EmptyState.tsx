import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Explains why there is no content: nothing reported, nothing found or a failure. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon icon={icon} size={26} />
      </View>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  iconBackground: { padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: palette.card },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: SPACING.xs },
}));
