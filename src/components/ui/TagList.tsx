import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { Tag, type TagProps } from './Tag';

export function TagList({ tags }: { tags: TagProps[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View style={styles.list}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
});
