import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalCardLink } from '@/components/ui/ExternalCardLink';
import { STATES } from '@/constants/states';
import type { StateCode } from '@/services/api';
import { SPACING } from '@/theme';
import { SourceStatusRow, type SourceStatusRowProps } from './SourceStatusRow';
import { TextSection } from './TextSection';

const FACT_NAMES = ['reported', 'missing', 'note'] as const;

function listFacts(t: TFunction, stateCode: StateCode): { label: string; text: string }[] {
  // Vorarlberg has no known public feed, so nothing is known about its fields.
  if (stateCode === 'V') {
    return [{ label: t('about.sources.facts.note'), text: t('about.sources.states.V.note') }];
  }
  return FACT_NAMES.map((name) => ({
    label: t(`about.sources.facts.${name}`),
    text: t(`about.sources.states.${stateCode}.${name}`),
  }));
}

export function SourceCard({
  stateCode,
  ...statusProps
}: SourceStatusRowProps & { stateCode: StateCode }): ReactNode {
  const { t } = useTranslation();
  const { sourceName, sourceUrl } = STATES[stateCode];
  return (
    <TextSection testID={`source-${stateCode}`} title={t(`common.states.${stateCode}`)}>
      <Card>
        <SourceStatusRow {...statusProps} />
        <ExternalCardLink
          label={sourceName}
          description={new URL(sourceUrl).host}
          url={sourceUrl}
        />
        <View style={styles.facts}>
          {listFacts(t, stateCode).map(({ label, text }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="captionBold" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="small">{text}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </TextSection>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  fact: { gap: 2 },
});
