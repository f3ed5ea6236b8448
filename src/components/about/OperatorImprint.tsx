import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { Icon } from '@/components/ui/Icon';
import { LoadError } from '@/components/ui/LoadError';
import { Spinner } from '@/components/ui/Spinner';
import { api } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { CardNote } from './CardNote';

/** The operator's details as the server last reported them. */
export function OperatorImprint(): ReactNode {
  const { t } = useTranslation();
  const config = useAppSelector((state) => state.operator.config);
  const { error, refetch } = api.useGetConfigQuery();
  if (!config) return error ? <LoadError onRetry={refetch} /> : <Spinner />;

  if (!config.imprint) {
    return (
      <Card>
        <CardNote title={t('about.imprint.missing.title')} text={t('about.imprint.missing.text')} />
      </Card>
    );
  }
  const { name, address, email, registerData } = config.imprint;
  return (
    <Card>
      <CardNote title={name} text={address} />
      {registerData !== null && (
        <CardNote title={t('about.imprint.registerData')} text={registerData} />
      )}
      <ExternalCardLink
        label={t('about.imprint.sendEmail')}
        description={email}
        accessory={<Icon icon={Mail} />}
        url={`mailto:${email}`}
      />
    </Card>
  );
}
