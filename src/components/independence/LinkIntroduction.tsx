import { useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { IntroductionCard } from './IntroductionCard';

/** Shows the introduction on a screen that a link opened, since its user has not seen the map. */
export function LinkIntroduction(props: ComponentProps<typeof IntroductionCard>): ReactNode {
  const wasOpenedByLink = useRoute().path !== undefined;
  return wasOpenedByLink && <IntroductionCard {...props} />;
}
