import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Incident } from '@/services/api';
import { FONT_FAMILY, INCIDENT_TYPE_COLORS } from '@/theme';
import { INCIDENT_TYPE_ICONS } from './incidentTypeIcons';

/** Longer codes, such as Tyrol's categories, would be unreadable. */
const MAX_CODE_LENGTH = 4;

interface IncidentBadgeProps {
  incident: Pick<Incident, 'type' | 'typeCode'>;
  size: number;
}

/** The type as color and icon, above the source's code. Decorative: the caller names the type. */
export function IncidentBadge({
  incident: { type, typeCode },
  size,
}: IncidentBadgeProps): ReactNode {
  const { fill, label } = INCIDENT_TYPE_COLORS[type];
  const TypeIcon = INCIDENT_TYPE_ICONS[type];
  const showsCode = typeCode !== null && typeCode.length <= MAX_CODE_LENGTH;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 6, backgroundColor: fill },
      ]}
    >
      <TypeIcon color={label} size={size * (showsCode ? 0.37 : 0.5)} strokeWidth={2.25} />
      {showsCode && (
        <Text
          allowFontScaling={false}
          style={[styles.code, { color: label, fontSize: size * 0.28, lineHeight: size * 0.35 }]}
        >
          {typeCode}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  code: { fontFamily: FONT_FAMILY.bold },
});
