import { useNavigation, useRoute } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/services/services';

const LINKS = [
  { screen: 'About', icon: Info, labelKey: 'about.title' },
  { screen: 'Sources', icon: Rss, labelKey: 'about.sources.title' },
  { screen: 'Privacy', icon: Lock, labelKey: 'about.privacy.title' },
  { screen: 'Imprint', icon: FileText, labelKey: 'about.imprint.title' },
] as const;

/** Links to the other information screens and, on a phone, to the browser version. */
export function InformationLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { publicUrl } = useServices();
  return (
    <Section title={t('about.information')}>
      <Card>
        {LINKS.filter(({ screen }) => screen !== route.name).map(({ screen, icon, labelKey }) => (
          <CardLink
            key={screen}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        {Platform.OS !== 'web' && (
          <ExternalCardLink
            icon={Globe}
            label={t('about.browserVersion')}
            description={new URL(publicUrl).host}
            url={publicUrl}
          />
        )}
      </Card>
    </Section>
  );
}
