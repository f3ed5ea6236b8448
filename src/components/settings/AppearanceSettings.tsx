import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LANGUAGE_SETTINGS, THEME_SETTINGS, updateSettings } from '@/store/settings';
import { SegmentedControl } from './SegmentedControl';
import { ThemePreview } from './ThemePreview';

/** The theme and language sections. */
export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <>
      <Section title={t('settings.theme.title')}>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={THEME_SETTINGS.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
            preview: <ThemePreview theme={value} />,
          }))}
          selectedValue={settings.theme}
          onSelect={(theme) => dispatch(updateSettings({ theme }))}
        />
      </Section>
      <Section title={t('settings.language.title')}>
        <SegmentedControl
          label={t('settings.language.title')}
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          selectedValue={settings.language}
          onSelect={(language) => dispatch(updateSettings({ language }))}
        />
      </Section>
    </>
  );
}
