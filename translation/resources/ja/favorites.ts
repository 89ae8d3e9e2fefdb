import type { favorites as english } from '../en/favorites';
import type { Translation } from '../translation';

export const favorites: Translation<typeof english> = {
  title: 'お気に入り',
  add: 'お気に入りに追加',
  remove: 'お気に入りから削除',
  recent: '追加順',
  empty: {
    title: 'お気に入りはまだありません',
    message:
      'ポイントのハートをタップすると、1週間の予報をここで確認できます。予報は保存され、圏外でも見られます。',
    action: 'ポイントを探す',
  },
};
