import type { importExport as english } from '../en/import-export';
import type { Translation } from '../translation';

export const importExport: Translation<typeof english> = {
  title: '取り込みと書き出し',
  unknownSpot: '不明なポイント',
  syncIncomplete:
    'この端末へのログブックのダウンロードが完了すると、取り込みと書き出しができます。',
  lastImport_other: '{{count, number}}本を取り込みました',
  import: {
    title: 'これまでのログを取り込む',
    message:
      'ほかのアプリ、ダイブコンピューターのソフト、表計算ソフトからログを書き出し、そのファイルを選んでください。保存する前に内容を確認できます。',
    chooseFile: 'ファイルを選ぶ',
  },
  fileErrors: {
    tooLarge:
      'ファイルが{{maxSizeMb}}MBを超えています。ログをいくつかのファイルに分けて書き出してください。',
    notUtf8:
      'UTF-8のテキストファイルではありません。表計算ソフトでは「名前を付けて保存」で「CSV UTF-8」を選び、ダイビングアプリではUDDFで書き出してください。',
    unsupportedFormat:
      'ログブックのファイルではないようです。UDDF、Subsurface、CSVのいずれかを選んでください。',
    malformed:
      'ファイルが{{row}}行目付近で途切れているか破損しているため、取り込みませんでした。もう一度書き出してください。',
    noDives: 'このファイルにはログがありません。別のファイルを選んでください。',
    tooManyDives:
      'ログブックの上限（{{maxCount, number}}本）を超えてしまいます。本数を減らして書き出してください。',
  },
  progress: {
    reading: 'ログを読み込んでいます…',
    saving: 'ログを保存しています…',
  },
  columns: {
    title: '表の確認',
    section: '列',
    hint: '{{totalCount}}列中{{mappedCount}}列を取り込みます。列をタップすると項目を変更できます。',
    untitled: '{{number}}列目',
    ignored: '取り込まない',
    ignoredHeaders: '取り込まない列：{{headers}}',
    missing: '「{{field}}」の列を選んでください。',
    unanswered_other: 'あと{{count}}件の質問に答えてください。',
    continue: 'ログを確認',
  },
  questions: {
    dateOrder: '「{{example}}」はどの日付ですか？',
    depth: '水深・透明度「{{example}}」の単位は？',
    temperature: '水温「{{example}}」の単位は？',
    weight: 'ウェイト「{{example}}」の単位は？',
    pressure: '圧力「{{example}}」の単位は？',
    duration: '潜水時間「{{example}}」の単位は？',
    clockDuration: '潜水時間「{{example}}」の最初の数字の単位は？',
  },
  answers: {
    DMY: '日/月/年',
    MDY: '月/日/年',
    YMD: '年/月/日',
    h: '時間',
    min: '分',
    s: '秒',
  },
  fields: {
    date: '日付',
    time: 'エントリー時刻',
    endTime: 'エキジット時刻',
    dateTime: '日時',
    spotName: 'ポイント',
    location: '場所',
    country: '国・地域',
    maxDepthM: '最大水深',
    avgDepthM: '平均水深',
    durationMin: '潜水時間',
    waterTempC: '水温',
    visibilityM: '透明度',
    activity: '種目',
    buddy: 'バディ',
    notes: 'メモ',
    suit: 'スーツ',
    weightsKg: 'ウェイト',
    tankL: 'タンク',
    startPressureBar: '開始圧力',
    endPressureBar: '終了圧力',
    oxygenPercent: '酸素濃度',
    gear: '器材',
    coordinates: '座標',
    lat: '緯度',
    lon: '経度',
    spotId: 'スンビのポイント',
    speciesIds: '海の生き物',
    depthProfile: '水深プロファイル',
    createdAt: '作成日時',
    updatedAt: '更新日時',
  },
  preview: {
    title: '取り込む内容の確認',
    nothingNew: '新しいログはありません',
    row: '行',
    mySpot: 'マイポイント',
    newDives: {
      label: '新規',
      hint: '取り込んだあとでも元に戻せます。',
      empty: 'このファイルから追加されるログはありません。',
    },
    duplicates: {
      label: '重複',
      hint: 'すでにログブックにあるため、そのまま残します。',
      empty: 'ログブックと重複するログはありません。',
    },
    errors: {
      label: '問題',
      hint: 'これらも取り込むには、ファイルを修正して選び直してください。',
      empty: 'すべて読み込めました。',
    },
    newSpots_other:
      '{{count, number}}か所をマイポイントに追加します。名前はあとから変更できます。',
    save_other: '{{count, number}}本を取り込む',
  },
  reasons: {
    invalid: '{{field}}：読み取れません',
    invalidTank:
      'タンク：立方フィートではなく、リットル（12 L）か名称（AL80）で記入してください',
    required: '{{field}}：値がありません',
    tooSmall: '{{field}}：値が小さすぎます',
    tooLarge: '{{field}}：値が大きすぎます',
    tooLong: '{{field}}：長すぎます',
    futureDate: '未来の日付です',
    exceedsMaxDepth: '平均水深が最大水深を超えています',
    exceedsStartPressure: '終了圧力が開始圧力を超えています',
    plannedDive: '実際の記録ではなく、ダイビング計画です',
    extraCells: '見出しよりセルが多い行です',
    missingCells: 'ファイルがこの行で途切れています',
  },
  outcomes: {
    skipped: 'この行は取り込みません。',
    omitted: 'この値を除いて取り込みます。',
    shortened: '文章を短くして取り込みます。',
  },
  undo: {
    action: '元に戻す',
    title: '取り込みを元に戻しますか？',
    message:
      '取り込んだログと、そのログでしか使っていないマイポイントを削除します。ほかのログは残ります。',
    changed_other:
      'このうち{{count, number}}本は、取り込んだあとに編集したか写真・動画を追加しています。',
    remove_other: '{{count, number}}本を削除',
    removeUnchanged_other: '未変更の{{count, number}}本だけ削除',
    removeAll: '変更したログも含めて削除',
    done_other: '{{count, number}}本を削除しました',
  },
  export: {
    title: 'ログを書き出す',
    offer: 'ログのコピーを残す',
    message_other:
      '{{count, number}}本のログを1つのファイルに保存します。写真と動画は含まれません。',
    empty: 'ログを記録すると、ここから書き出せます。',
    uddf: {
      action: 'UDDFで書き出す',
      hint: 'ほかのログアプリ向け',
      sizeWarning:
        'ログが多いため、UDDFファイルは大きすぎてスンビに取り込み直せない場合があります。バックアップにはCSVファイルを保存してください。',
    },
    csv: {
      action: 'CSVで書き出す',
      hint: '表計算ソフト向け',
    },
  },
};
