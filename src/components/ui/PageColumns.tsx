import type { PropsWithChildren, ReactNode } from 'react';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { SPACING } from '@/theme';
import { Columns } from './Columns';

/** Columns of sections in a wide layout, otherwise one below the other. */
export function PageColumns({ children }: PropsWithChildren): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Columns isStacked={!isWideLayout} gap={isWideLayout ? SPACING.xxl : SPACING.xl}>
      {children}
    </Columns>
  );
}
