import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  language: '言語',
  units: '単位',
  unitSystems: {
    metric: 'メートル法 (m, °C)',
    imperial: 'ヤード法 (ft, °F)',
  },
  homeHemisphere: 'お住まいの半球',
  sections: {
    general: '一般',
    account: 'アカウント',
  },
  priorDives: {
    title: 'これまでの経験本数',
    explanation:
      '以前のログブックの番号を引き継ぎます。変わるのはログ番号だけで、統計や実績には含まれません。',
    label: '本数',
    hint: '最初のログは{{number}}本目になります。',
    invalid: '0から{{max}}までの整数を入力してください。',
  },
  signOut: {
    title: 'ログアウト',
    synced: {
      title: 'ログアウトしますか？',
      message:
        'ログブックはアカウントに残り、この端末からは削除されます。再ログインにはインターネット接続が必要です。',
      confirm: 'ログアウト',
    },
    unsynced: {
      title: '同期せずにログアウトしますか？',
      message_other:
        '{{count, number}}件の変更がこの端末にしかありません。ログアウトすると削除されます。',
      confirm: '削除してログアウト',
    },
  },
  deleteAccount: {
    title: 'アカウントを削除',
    warning: 'この操作は元に戻せません',
    consequences:
      'ダイブログ、写真と動画、お気に入り、マイポイント、コレクション、実績はスンビから直ちに削除され、ほかの端末からも次の接続時に削除されます。\n\nレビューは「退会したダイバー」の投稿として残ります。',
    confirmationWord: '削除',
    label: '確認のため「{{word}}」と入力してください',
    submit: 'アカウントを完全に削除',
    deleted: 'アカウントを削除しました。',
  },
};
