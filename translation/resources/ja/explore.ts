import type { explore as english } from '../en/explore';
import type { Translation } from '../translation';

export const explore: Translation<typeof english> = {
  searchPlaceholder: 'ポイント・国・生き物',
  showList: 'リストを表示',
  showMap: '地図を表示',
  spotNoun_other: 'ポイント',
  showSpots_other: '{{count}}件のポイントを表示',
  onlyResults: '{{criteria}}のみ',
  empty: {
    title: '該当するポイントがありません',
    message: '別のキーワードにするか、条件を減らしてください。',
    clear: '検索と条件をクリア',
  },
  map: {
    cluster: '{{spotCount}}件のポイントのグループ',
    closeSpots: 'この場所のポイント',
    userPosition: '現在地',
    listSpots_other: '{{count}}件をリスト表示',
    clear: 'クリア',
  },
  location: {
    locate: '現在地を表示',
    deniedTitle: '位置情報がオフになっています',
    deniedMessage:
      '近くのポイントを表示するには、設定で位置情報を許可してください。距離はこの端末内で計算します。',
    unavailable:
      '現在地を取得できませんでした。位置情報サービスがオンか確認してください。',
  },
  sort: {
    title: '並べ替え',
    current: '並べ替え：{{sort}}',
    relevance: '関連度順',
    distance: '近い順',
    name: '名前順',
    score: 'スコアが高い順',
    rating: '評価が高い順',
  },
  filters: {
    title: '絞り込み',
    remove: '条件を解除：{{filter}}',
    reset: 'リセット',
    difficulty: '難易度',
    activity: '種目',
    entry: 'エントリー',
    siteType: '地形',
    season: 'シーズン',
    inSeason: '今がシーズン',
    depth: '最大水深',
    temperature: '現在の水温',
    depthChip: '水深 {{range}}',
    temperatureChip: '水温 {{range}}',
  },
  range: {
    any: '指定なし',
    atLeast: '{{value}}以上',
    atMost: '{{value}}以下',
    min: '{{title}}の下限',
    max: '{{title}}の上限',
  },
  spot: {
    closed: '今月はクローズ',
    distance: '距離 {{value}}',
    water: '水温 {{value}}',
    waves: '波高 {{value}}',
  },
  notice: {
    offline: 'オフラインです。{{asOf}}のスコアです。',
    outdated: '最新のスコアではありません（{{asOf}}）。',
    offlineWithoutScores:
      'オフラインです。オンラインに戻るとスコアが表示されます。',
    unavailable: '現在、海況を取得できません。',
  },
  months: {
    range: '{{first}}〜{{last}}',
    wholeYear: '通年',
  },
};
