import type { achievements as english } from '../en/achievements';
import type { Translation } from '../translation';

export const achievements: Translation<typeof english> = {
  title: '実績',
  seeAll: 'すべて見る',
  summary: '{{totalCount, number}}個中{{unlockedCount, number}}個を達成',
  unlocked: '達成',
  unlockedOn: '{{date}}に達成',
  unlockedBadge: '{{title}}、達成',
  lockedBadge: '{{title}}、未達成、{{progress}}',
  tiers: {
    bronze: 'ブロンズ',
    silver: 'シルバー',
    gold: 'ゴールド',
    pearl: 'パール',
  },
  metrics: {
    dives: '本数',
    countries: '国・地域',
    species: '海の生き物',
    maxDepth: '水深',
    bottomTimeMin: '潜水時間',
    reviews: 'レビュー',
    mySpots: 'マイポイント',
  },
  goals: {
    dives_other: 'ダイビングを{{count, number}}本記録する',
    countries_other: '{{count, number}}の国・地域で潜る',
    species_other: '生き物を{{count, number}}種集める',
    reviews_other: '{{count, number}}か所のポイントにレビューを書く',
    mySpots_other: 'マイポイントを{{count, number}}か所追加する',
    maxDepth_other:
      '受けた講習の範囲内で、水深{{count, number}} {{unit}}のダイビングを記録する',
    bottomTimeMin_other: '合計{{count, number}}時間潜る',
  },
  toast: {
    single: '実績を達成しました',
    several: '{{unlockedCount, number}}個の実績を達成しました',
    dismiss: '通知を閉じる',
  },
};
