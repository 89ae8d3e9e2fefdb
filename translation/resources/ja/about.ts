import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: 'スンビについて',
  nameOrigin:
    '済州島の海女が浮上するときの磯笛「スンビソリ」にちなんだ名前です。',
  version: 'バージョン {{version}}',
  catalogTitle: 'ポイント情報について',
  catalogNote:
    '説明、水深、難易度、イラストはAIモデルが作成したもので、実測に基づくものではありません。位置と生物は、下記の公開データに記録がある場合に照合しています。潜る前に必ず現地のショップにご確認ください。',
  creditsTitle: 'データの出典',
  creditRoles: {
    positions: 'ポイントの位置',
    positionsAndRanges: 'ポイントの位置と生物の分布',
    species: '生物の名前と分布',
    weather: '気象・海況予報',
    tides: '検潮所',
    countries: '国名と境界',
  },
};
