import { screen, within } from '@testing-library/react-native';
import { pressElement } from '../support/launchApp';

export const getOption = (groupLabel, name) =>
  within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });

export const selectOption = (groupLabel, name) => pressElement(getOption(groupLabel, name));

export const getSettingsTitle = () => screen.getByRole('heading', { name: 'Settings' });
