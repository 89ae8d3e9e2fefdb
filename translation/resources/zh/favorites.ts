import type { favorites as english } from '../en/favorites';
import type { Translation } from '../translation';

export const favorites: Translation<typeof english> = {
  title: '收藏',
  add: '加入收藏',
  remove: '取消收藏',
  recent: '最近收藏',
  empty: {
    title: '还没有收藏',
    message:
      '点按潜点页面的爱心，即可在这里查看一周预报。预报会保存下来，没有信号也能看。',
    action: '探索潜点',
  },
};
