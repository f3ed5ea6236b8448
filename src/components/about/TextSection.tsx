import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

interface TextSectionProps extends Pick<ViewProps, 'children' | 'testID'> {
  title: string;
  /** Each line becomes a paragraph. */
  text?: string;
}

/** A section of a page that is read from top to bottom: heading, paragraphs, then children. */
export function TextSection({ title, text, children, testID }: TextSectionProps): ReactNode {
  return (
    <View testID={testID} style={styles.section}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {text?.split('\n').map((paragraph) => (
        <AppText key={paragraph} variant="small" style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: SPACING.xs },
  paragraph: { lineHeight: 22 },
});
