import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ColumnsProps extends PropsWithChildren {
  isStacked: boolean;
  gap: number;
}

/** Lays out each child as a column of equal width, or one below the other. */
export function Columns({ isStacked, gap, children }: ColumnsProps): ReactNode {
  return (
    <View style={[{ gap }, !isStacked && styles.row]}>
      {Children.map(children, (child) => (
        <View style={[{ gap }, !isStacked && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } });
