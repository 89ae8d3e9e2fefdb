import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '设置',
  language: '语言',
  units: '单位',
  unitSystems: {
    metric: '公制 (m, °C)',
    imperial: '英制 (ft, °F)',
  },
  homeHemisphere: '所在半球',
};
