import type { logEditor as english } from '../en/log-editor';
import type { Translation } from '../translation';

export const logEditor: Translation<typeof english> = {
  newTitle: '新しいログ',
  editTitle: 'ログを編集',
  save: 'ログを保存',
  date: '日付',
  time: 'エントリー時刻',
  pickerTitles: {
    date: '現地の日付',
    time: '現地の時刻',
  },
  minuteUnit: '分',
  details: '詳細（任意）',
  equipment: '器材',
  tankHint: 'ft³ではなく内容積です。80 ft³のAL80は11.1 Lです。',
  wetsuit: '{{thicknessMm}}mmウェット',
  drysuit: 'ドライスーツ',
  addSpecies: '生き物を追加',
  removeSpecies: '{{name}}を削除',
  placeholders: {
    buddy: '複数の場合は「、」で区切る',
    notes: '覚えておきたいことは？',
    gear: 'ダイコン、カメラ、ライトなど',
  },
  draftRestored: '書きかけのログを復元しました。',
  startOver: '最初から',
  discardDraft: '書きかけのログを破棄しますか？',
  noMatches: '見つかりませんでした',
  errors: {
    range: '{{min}}〜{{max}} {{unit}}',
    wholeMinutes: '45のように整数で入力してください。',
    futureDate: '現地時刻で未来の日時になっています。',
    exceedsMaxDepth: '最大水深以下にしてください。',
    exceedsStartPressure: '開始圧力以下にしてください。',
    logbookFull:
      'ログブックに保存できるのは{{maxCount, number}}本までです。1本削除してから保存してください。',
  },
  spotPicker: {
    title: 'ポイントを選択',
    search: 'ポイントを検索',
    recent: '最近',
    nearby: '近く',
    catalog: '世界のポイント',
    add: 'マイポイントを追加',
    addNamed: '「{{name}}」をマイポイントに追加',
    noMatches: 'マイポイントに追加しましょう。名前だけで登録できます。',
  },
  speciesPicker: {
    title: '海の生き物',
    search: '生き物を検索',
    local: 'このポイントの生き物',
    others: '図鑑の生き物',
    done: '完了（{{selectedCount}}）',
    noMatches: '別の名前で検索するか、メモに書き残してください。',
  },
};
