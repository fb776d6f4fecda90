import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../types/api';
import { convertToBrightness, convertToPercent, MAX_PERCENT } from '../../utils/devices/brightness';
import { formatDeviceName } from '../../utils/devices/deviceText';
import { Slider } from '../shared';

interface BrightnessSliderProps {
  device: Device;
  disabled: boolean;
  onDrag: (brightness: number) => void;
  onCommit: (brightness: number) => void;
}

export function BrightnessSlider({
  device,
  disabled,
  onDrag,
  onCommit,
}: BrightnessSliderProps): ReactElement {
  const { t } = useTranslation('home');
  const percent = device.state === 'on' ? convertToPercent(device.brightness) : 0;

  return (
    <Slider
      label={t('device.brightness', { name: formatDeviceName(device) })}
      value={percent}
      valueText={t('device.percent', { percent })}
      minimumValue={0}
      maximumValue={MAX_PERCENT}
      step={1}
      disabled={disabled}
      onValueChange={(value) => onDrag(convertToBrightness(value))}
      onSlidingComplete={(value) => onCommit(convertToBrightness(value))}
    />
  );
}
