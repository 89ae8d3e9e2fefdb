import type { spotDetail as english } from '../en/spot-detail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof english> = {
  about: 'ポイントについて',
  activities: '種目',
  siteTypes: '地形',
  approximate: 'おおよその位置です',
  copyCoordinates: '座標をコピー',
  coordinatesCopied: '座標をコピーしました',
  guideNote: '水深と難易度は目安です。現地のショップに確認してください。',
  bestMonths: 'ベストシーズン',
  closedMonths: 'クローズ期間：{{months}}',
  closedNow: '現在はクローズ期間（{{months}}）です。',
  species: '出会える生き物',
  location: '位置',
  nearbySpots: '近くのポイント',
  missing: {
    title: 'このポイントは掲載を終了しました',
    message: 'ここで記録したダイビングはログブックに残っています。',
    action: 'ほかのポイントを探す',
  },
};
