import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  title: '我的潜水',
  guest: {
    title: '打造你的 Sumbi',
    message: '登录后即可记录潜水、收藏潜点、收集海洋生物并获得徽章。',
    languageAndUnits: '语言和单位',
  },
};
