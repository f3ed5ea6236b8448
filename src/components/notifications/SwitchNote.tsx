import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';

export function SwitchNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText">
      {text}
    </AppText>
  );
}
