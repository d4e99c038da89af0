import type { LocalValue } from '../../data/account/LocalStore.ts';

export interface SteppedSetting extends LocalValue<number> {
  min: number;
  max: number;
  step: number;
}

export const SPEED_PERCENT: SteppedSetting = {
  key: 'teleprompterSpeedPercent',
  defaultValue: 100,
  min: 50,
  max: 200,
  step: 10,
};

export const FONT_SIZE: SteppedSetting = {
  key: 'teleprompterFontSize',
  defaultValue: 36,
  min: 24,
  max: 64,
  step: 4,
};
