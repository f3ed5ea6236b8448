import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EMERGENCY_NUMBERS,
  EmergencyCallDialog,
  type EmergencyNumber,
} from '@/components/independence/EmergencyCallDialog';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { Section } from '@/components/ui/Section';

/** Opens an empty draft, so it needs no confirmation. */
const EMERGENCY_SMS_URL = 'sms:0800133133';

function EmergencyNumberRow({ number }: { number: EmergencyNumber }): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <CardLink
        icon={Phone}
        label={t(`about.emergency.services.${number}`)}
        accessory={<AppText variant="heading">{number}</AppText>}
        onPress={() => setIsDialogVisible(true)}
      />
      <EmergencyCallDialog
        number={number}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

export function EmergencySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('about.emergency.title')}>
      <Card>
        {EMERGENCY_NUMBERS.map((number) => (
          <EmergencyNumberRow key={number} number={number} />
        ))}
        <ExternalCardLink
          icon={MessageSquareText}
          label={t('about.emergency.deaf')}
          description={t('about.emergency.deafDescription')}
          url={EMERGENCY_SMS_URL}
        />
      </Card>
    </Section>
  );
}
