import type { encyclopedia as english } from '../en/encyclopedia';
import type { Translation } from '../translation';

export const encyclopedia: Translation<typeof english> = {
  search: '海の生き物を検索',
  allCategories: 'すべて',
  categories: {
    fish: '魚類',
    cephalopod: '頭足類',
    crustacean: '甲殻類',
    mammal: '哺乳類',
    reptile: '爬虫類',
    coral: 'サンゴ',
    other: 'その他の生き物',
  },
  collectedSpecies: '{{name}}、収集済み',
  uncollectedSpecies: '{{name}}、未収集',
  progress: '{{totalCount, number}}種中{{collectedCount, number}}種を収集',
  progressAfterCount: '/ {{totalCount, number}}種を収集',
  sort: {
    title: '並べ替え',
    spotCount: 'よく見られる順',
    name: '名前順',
    size: '大きい順',
  },
  noMatches: {
    title: '見つかりませんでした',
    message: '短い名前、ほかの言語の名前、学名でお試しください。',
    otherCategories: 'ほかの分類に該当する生き物がいます。',
    searchAll: 'すべての分類で検索',
    showAll: 'すべての生き物を表示',
  },
  missing: {
    title: '生き物が見つかりません',
    message: 'この生き物は図鑑から削除されました。',
  },
  category: '分類',
  size: '大きさ',
  maxSize: '最大 {{size}}',
  hazards: {
    venomousSpines: 'トゲに毒があります。手や足をつく場所に注意してください。',
    venomousBite:
      '毒があり、かまれると危険です。決して触らず、かまれたらすぐに救急を呼んでください。',
    sting: '触れると刺されます。肌を覆い、触らないでください。',
    bite: 'かむことがあります。距離を保ち、餌付けや追い込みはしないでください。',
    sharpSpines: '鋭いトゲでけがをすることがあります。触らないでください。',
    toxic: '毒があります。決して食べたり触ったりしないでください。',
    largeAnimal:
      '大きく力の強い生き物です。十分に距離をとり、尾に近づかないでください。',
  },
  spots: {
    title: '出会えるポイント',
    showOnMap: '地図で見る',
    sort: {
      distance: '近い順',
      score: 'スコアが高い順',
    },
    locate: '近い順にする',
    empty: 'この生き物が登録されたポイントはまだありません。',
  },
  sightings: {
    title: '出会いの記録',
    first: '初めて見た日',
    marked: '「見た」に登録済み',
    mark: '「見た」に登録',
    unmark: '登録を解除',
    showMore: 'ログをもっと見る',
  },
  collection: {
    title: 'コレクション',
    sightings: '初めての出会い',
    empty: {
      title: 'コレクションを始めましょう',
      message:
        '出会った生き物をログに追加するか、図鑑で「見た」に登録してください。',
    },
    seeAll: 'すべて見る',
  },
  open: '図鑑を開く',
};
