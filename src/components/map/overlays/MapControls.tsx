import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { CameraControl } from '@/hooks/map/useCameraControl';
import type { UserPosition } from '@/hooks/map/useUserPosition';
import { TOUCH_TARGET_SIZE } from '@/theme';
import type { Bounds } from '@/utils/map/geometry';
import { canPinch } from '../desktopInput';
import { OVERLAY_MARGIN, OverlaySurface } from './OverlaySurface';

/** The corner of the free area that the controls above the location button can cover. */
export function getControlsBounds({ right, bottom }: Bounds): Bounds {
  const buttonCount = canPinch() ? 1 : 3;
  const step = TOUCH_TARGET_SIZE + OVERLAY_MARGIN;
  return { left: right - TOUCH_TARGET_SIZE, top: bottom - buttonCount * step, right, bottom };
}

interface MapControlsProps {
  camera: CameraControl;
  position: UserPosition;
  onShowWholeState: () => void;
}

export function MapControls({ camera, position, onShowWholeState }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!camera.showsWholeState && (
        <OverlaySurface>
          <IconButton icon={Maximize} label={t('map.showWholeState')} onPress={onShowWholeState} />
        </OverlaySurface>
      )}
      {!canPinch() && (
        <OverlaySurface>
          <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => camera.zoomBy(2)} />
          <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => camera.zoomBy(0.5)} />
        </OverlaySurface>
      )}
      <OverlaySurface>
        <IconButton
          icon={LocateFixed}
          label={t('map.location.action')}
          color={position.point ? 'accent' : 'text'}
          isBusy={position.isLocating}
          onPress={position.locateUser}
        />
      </OverlaySurface>
    </>
  );
}
