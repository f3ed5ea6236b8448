import { useAppTheme } from '@/theme';
import { DARK_MAP_PALETTE, LIGHT_MAP_PALETTE, type MapPalette } from '@/theme/mapColors';

export function useMapPalette(): MapPalette {
  return useAppTheme().dark ? DARK_MAP_PALETTE : LIGHT_MAP_PALETTE;
}
