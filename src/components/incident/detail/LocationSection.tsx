import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IncidentMiniMap } from '@/components/map/IncidentMiniMap';
import { Card } from '@/components/ui/Card';
import { CardField } from '@/components/ui/CardField';
import { Section } from '@/components/ui/Section';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';
import { getDistrictName } from '@/utils/districts';

export function LocationSection({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const isInferred =
    STATES[incident.stateCode].usesDepartmentMunicipality && incident.municipality !== null;
  return (
    <Section title={t('detail.location')}>
      <IncidentMiniMap incident={incident} />
      <Card>
        {incident.locationText !== null && (
          <CardField label={t('detail.locationText')} value={incident.locationText} />
        )}
        <CardField
          label={t(isInferred ? 'detail.departmentMunicipality' : 'detail.municipality')}
          value={incident.municipality}
        />
        <CardField label={t('detail.district')} value={getDistrictName(incident.districtId)} />
        <CardField label={t('detail.state')} value={t(`common.states.${incident.stateCode}`)} />
      </Card>
    </Section>
  );
}
