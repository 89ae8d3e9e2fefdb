import type { achievements as english } from '../en/achievements';
import type { Translation } from '../translation';

export const achievements: Translation<typeof english> = {
  title: '成就',
  seeAll: '全部徽章',
  summary: '已解锁 {{unlockedCount, number}} / {{totalCount, number}} 项',
  unlocked: '已解锁',
  unlockedOn: '{{date}}解锁',
  unlockedBadge: '{{title}}，已解锁',
  lockedBadge: '{{title}}，未解锁，{{progress}}',
  tiers: {
    bronze: '铜牌',
    silver: '银牌',
    gold: '金牌',
    pearl: '珍珠',
  },
  metrics: {
    dives: '潜水次数',
    countries: '国家和地区',
    species: '海洋生物',
    maxDepth: '深度',
    bottomTimeMin: '潜水时长',
    reviews: '点评',
    mySpots: '我的潜点',
  },
  goals: {
    dives_other: '记录 {{count, number}} 次潜水',
    countries_other: '在 {{count, number}} 个国家或地区潜水',
    species_other: '收集 {{count, number}} 种生物',
    reviews_other: '点评 {{count, number}} 个潜点',
    mySpots_other: '添加 {{count, number}} 个自己的潜点',
    maxDepth_other:
      '在所受训练的范围内，记录一次深度达 {{count, number}} {{unit}} 的潜水',
    bottomTimeMin_other: '水下累计 {{count, number}} 小时',
  },
  toast: {
    single: '成就已解锁',
    several: '已解锁 {{unlockedCount, number}} 项成就',
    dismiss: '关闭提示',
  },
};
