import type { recommendations as english } from '../en/recommendations';
import type { Translation } from '../translation';

export const recommendations: Translation<typeof english> = {
  title: 'おすすめポイント',
  tabs: {
    today: '今日',
    season: 'シーズン',
  },
  scopes: {
    nearby: '{{radius}}以内',
    worldwide: '世界',
  },
  bestNow: '今のベスト',
  bestOnDate: '{{date}}のベスト',
  noneNearby:
    '{{radius}}以内におすすめできるポイントがないため、世界のベストを表示しています。',
  locating: '現在地を取得しています…',
  emptyDay: {
    title: 'おすすめに使える予報がありません',
    message: 'シーズンのおすすめは予報がなくても見られます。',
    action: 'シーズンのおすすめを見る',
  },
  unsuitableDay: {
    title: 'おすすめできるポイントがありません',
    message:
      '海況が危険または不明か、クローズ期間中です。別の日を選んでください。',
  },
  bestInMonth: '{{month}}がベストシーズン',
  bestMonths: 'ベスト：{{months}}',
  emptySeason: {
    title: '今がシーズンのポイントはありません',
    message: 'もう一方の半球を選んでみてください。',
  },
};
