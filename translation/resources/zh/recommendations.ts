import type { recommendations as english } from '../en/recommendations';
import type { Translation } from '../translation';

export const recommendations: Translation<typeof english> = {
  title: '潜点推荐',
  tabs: {
    today: '今日',
    season: '当季',
  },
  scopes: {
    nearby: '{{radius}} 以内',
    worldwide: '全球',
  },
  bestNow: '此刻最佳',
  bestOnDate: '{{date}}最佳',
  noneNearby: '{{radius}} 以内没有可推荐的潜点，以下为全球最佳。',
  locating: '正在获取你的位置…',
  emptyDay: {
    title: '暂无可用于排名的预报',
    message: '当季推荐无需预报也能查看。',
    action: '查看当季推荐',
  },
  unsuitableDay: {
    title: '没有可推荐的潜点',
    message: '海况危险或未知，或潜点处于关闭期。请换一天试试。',
  },
  bestInMonth: '{{month}}最佳潜点',
  bestMonths: '最佳：{{months}}',
  emptySeason: {
    title: '这里暂无当季潜点',
    message: '试试另一个半球。',
  },
};
