import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** A filled card with an inset divider between its children. */
export function Card({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: RADIUS.card },
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: palette.cardDivider },
}));
