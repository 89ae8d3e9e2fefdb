import type { mySpots as english } from '../en/my-spots';
import type { Translation } from '../translation';

export const mySpots: Translation<typeof english> = {
  title: 'マイポイント',
  add: 'ポイントを追加',
  pinLabel: '{{name}}、マイポイント',
  diveCount_other: '{{count, number}}本',
  depth: '最大 {{depth}}',
  noPosition: '位置は未設定',
  noMatch: {
    title: '見つかりませんでした',
    message: '別のキーワードでお試しください。',
  },
  list: {
    search: '名前・国・メモを検索',
    emptyTitle: '自分だけのポイントを記録',
    emptyMessage:
      '掲載されていないハウスリーフや採石場跡、沈船を追加すると、予報の確認やログの記録ができます。ほかの人には表示されません。',
    offline: 'オフラインです。オンラインに戻るとスコアを更新します。',
    unavailable: '一部のスコアを取得できません。',
  },
  detail: {
    private: '自分だけに表示されるポイント',
    forecastScope:
      '波高と水温は最寄りの海の値で、湖やセノーテには当てはまりません。',
    addPositionMessage: '位置を追加すると、海況と7日間の予報を確認できます。',
    addPosition: '位置を追加',
    delete: 'ポイントを削除',
    deleteTitle: 'このポイントを削除しますか？',
    deleteMessage:
      'すべての端末から削除されます。ここで記録したダイビングはログブックに残ります。',
  },
  missing: {
    title: 'このポイントは削除されました',
  },
  editor: {
    newTitle: '新しいポイント',
    editTitle: 'ポイントを編集',
    rejected:
      'この内容は同期できませんでした。確認して、もう一度保存してください。',
    name: '名前',
    nameHint: '必須なのは名前だけです。ほかはあとから追加できます。',
    difficulty: '難易度',
    maxDepth: '最大水深',
    activities: '種目',
    notes: 'メモ',
    notesPlaceholder: 'エントリー場所、駐車場、流れなど',
  },
  position: {
    label: '座標',
    hint: '緯度、経度の順に入力するか貼り付けてください。',
    readAs: '読み取った座標：{{coordinates}}',
    chooseOnMap: '地図で選ぶ',
    useLocation: '現在地を使う',
    deniedMessage:
      '現在地をポイントにするには、設定で位置情報を許可してください。',
    mapHint: 'ピンがポイントに重なるよう地図を動かしてください。',
    confirm: 'この位置にする',
    errors: {
      unrecognized:
        '33.2264, 126.5661 または 33°13.58′N 126°33.97′E の形式で入力してください。',
      singleCoordinate:
        '座標が1つしか読み取れません。緯度と経度をカンマとスペースで区切ってください。',
      ambiguousComma:
        'カンマが小数点か区切りか判別できません。緯度と経度をカンマとスペースで区切ってください。',
      ambiguous:
        '{{first}} とも {{second}} とも読めます。緯度の後にNかS、経度の後にEかWを付けてください。',
      signAndDirection:
        'マイナス記号と方位（N・S・E・W）はどちらか一方にしてください。',
      sameAxis: '一方にNかS、もう一方にEかWを付けてください。',
      minutesOutOfRange: '分と秒は60未満にしてください。',
      longitudeFirst:
        '最初の数値は緯度の範囲外です。経度の場合は順序を入れ替えてください。',
      outOfRange: '緯度は90°、経度は180°までです。',
    },
  },
  country: {
    label: '国・地域',
    none: 'なし',
    search: '国・地域を検索',
  },
};
