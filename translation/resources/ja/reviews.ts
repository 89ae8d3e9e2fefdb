import type { reviews as english } from '../en/reviews';
import type { Translation } from '../translation';

export const reviews: Translation<typeof english> = {
  title: 'レビュー',
  write: 'レビューを書く',
  edit: 'レビューを編集',
  own: '自分のレビュー',
  seeAll: 'すべてのレビューを見る',
  loadMore: 'レビューをもっと見る',
  readMore: '続きを読む',
  count_other: '{{count, number}}件',
  stars_other: '星{{count}}つ',
  rating_other: '評価{{average}}、レビュー{{count, number}}件',
  empty: 'レビューはまだありません。潜ったことがあれば、様子を教えてください。',
  pending: 'この端末に保存しました。同期後に公開されます。',
  formerDiver: '退会したダイバー',
  unnamedDiver: 'ダイバー',
  loadFailure: {
    offline: {
      missing: 'オフラインのため、レビューを読み込めません。',
      outdated: 'オフラインのため、最新のレビューではない場合があります。',
    },
    unavailable: {
      missing: '現在レビューを読み込めません。',
      outdated: '現在レビューを更新できません。',
    },
  },
  editor: {
    stars: '評価',
    starsRequired: '星の数を選んでください。',
    meanings: {
      none: '星をタップしてください',
      poor: '残念',
      fair: 'いまひとつ',
      good: '良い',
      great: 'とても良い',
      outstanding: '最高',
    },
    text: '感想（任意）',
    placeholder: '見られた生き物、透明度、流れ、エントリーのコツなど',
    length: '{{length, number}} / {{maxLength, number}}',
    publicNote: 'レビューは「{{name}}」の名前で公開されます。',
    post: 'レビューを投稿',
    delete: 'レビューを削除',
    deleteTitle: 'レビューを削除しますか？',
    deleteMessage: 'このポイントへの評価と感想が削除されます。',
  },
  menu: {
    open: '{{name}}さんのレビューのオプション',
    title: '{{name}}さんのレビュー',
    report: 'このレビューを報告',
    reportHint: '誰が報告したかは投稿者に知らされません。',
    block: 'このダイバーをブロック',
    blockHint: 'すべてのポイントでこの人のレビューを非表示にします。',
  },
  report: {
    title: '報告の理由',
    reasons: {
      spam: 'スパム・宣伝',
      offensive: '不快な内容・誹謗中傷',
      offTopic: 'このポイントと無関係',
      other: 'その他',
    },
    sent: '報告を送信しました。ありがとうございます。',
    alreadyRemoved: 'このレビューはすでに削除されています。',
  },
  blocked: {
    title: 'ブロック中のダイバー',
    done: '{{name}}さんをブロックしました。',
    undo: '元に戻す',
    hiddenCount_other:
      'ブロック中のダイバーのレビュー{{count}}件は非表示です。',
    manage: '管理',
    explanation:
      '以下のダイバーのレビューは表示されません。相手には通知されず、評価は平均に含まれます。',
    unknownName: '別の端末でブロックしたダイバー',
    unblock: '解除',
    unblockAuthor: '{{name}}のブロックを解除',
    emptyTitle: 'ブロック中のダイバーはいません',
    emptyMessage:
      '特定の人のレビューを非表示にするには、レビュー横のメニューを開いてください。',
  },
};
