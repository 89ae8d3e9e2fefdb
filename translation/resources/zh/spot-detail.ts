import type { spotDetail as english } from '../en/spot-detail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof english> = {
  about: '潜点介绍',
  activities: '活动',
  siteTypes: '潜点类型',
  approximate: '大致位置',
  copyCoordinates: '复制坐标',
  coordinatesCopied: '已复制坐标',
  guideNote: '深度和难度仅供参考，请向当地潜店确认。',
  bestMonths: '最佳月份',
  closedMonths: '关闭期：{{months}}',
  closedNow: '此潜点正处于关闭期（{{months}}）。',
  species: '这里的海洋生物',
  location: '位置',
  nearbySpots: '附近潜点',
  missing: {
    title: '潜点不再收录',
    message: '你在这里记录的潜水日志仍会保留。',
    action: '探索其他潜点',
  },
};
