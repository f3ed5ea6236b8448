import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, useAppTheme } from '@/theme';
import { CardLink, type CardLinkProps } from './CardLink';

/** The widest of the platforms' switches, that of iOS 26. */
const SWITCH_WIDTH = 63;

interface CardSwitchProps extends Pick<CardLinkProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `Card` that toggles as a whole. Keyboards and screen readers operate its switch. */
export function CardSwitch({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: CardSwitchProps): ReactNode {
  const { palette } = useAppTheme();
  // The browser's default track ignores the theme: when disabled, it is nearly white.
  const browserColors = Platform.OS === 'web' && {
    trackColor: { false: palette.outline, true: palette.activeSwitchTrack },
    thumbColor: isDisabled ? palette.outline : palette.icon,
  };
  return (
    <View style={styles.row}>
      <CardLink
        {...rowProps}
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        accessory={<View style={styles.switchSpacer} />}
        onPress={() => onChange(!isOn)}
      />
      <Switch
        // Unlike `View`, `Switch` does not convert `aria-label` for the native control.
        accessibilityLabel={rowProps.label}
        {...browserColors}
        value={isOn}
        disabled={isDisabled}
        style={styles.switch}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  switchSpacer: { width: SWITCH_WIDTH - SPACING.sm, height: 32 },
  switch: {
    position: 'absolute',
    right: SPACING.lg,
    // The browser's switch scales with its height, which defaults to 20.
    ...Platform.select({ web: { height: 24 } }),
  },
});
