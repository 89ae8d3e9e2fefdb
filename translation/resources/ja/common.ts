import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  tabs: {
    Explore: '探す',
    Encyclopedia: '図鑑',
    Logbook: 'ログブック',
    Profile: 'マイページ',
  },
  back: '戻る',
  cancel: 'キャンセル',
  clearSearch: '検索をクリア',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  edit: '編集',
  openSettings: '設定を開く',
  retry: '再試行',
  save: '保存',
  seeAll: 'すべて見る',
  signIn: 'ログイン',
  today: '今日',
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  regionAndCountry: '{{country}}・{{region}}',
  errors: {
    networkError:
      '接続できません。通信状況を確認して、もう一度お試しください。',
    rateLimited: '試行回数が多すぎます。しばらくしてからお試しください。',
    server: 'ただいま処理できません。しばらくしてからお試しください。',
    unexpected:
      '処理できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  },
  discardChanges: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
  crash: {
    title: '問題が発生しました',
    message: '保存した内容はこの端末に残っています。',
    restart: 'スンビを再起動',
  },
  fieldErrors: {
    required: '必須項目です。',
    invalid: '入力内容を確認してください。',
    invalidCharacter:
      '保存できない文字が含まれています。貼り付けずに入力し直してください。',
    notANumber: '18.5のように数値で入力してください。',
    outOfRange: '入力範囲：{{range}}',
    tooLong: '{{maxLength, number}}文字以内で入力してください。',
  },
};
