import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: '同期',
  syncNow: '今すぐ同期',
  lastSynced: '最終同期：{{time}}',
  neverSynced: 'この端末ではまだ同期が完了していません',
  firstSyncIncomplete:
    'この端末の同期が終わると、アカウントに保存した内容がここに表示されます。',
  status: {
    idle: {
      title: '同期済みです',
      message: '変更はアカウントに保存され、ほかの端末にも自動で反映されます。',
    },
    syncing: {
      title: '同期中…',
      message: '変更を送受信しています。その間もアプリをそのまま使えます。',
    },
    offline: {
      title: 'オフラインです',
      message: '保存した内容はこの端末に残り、オンラインに戻ると同期されます。',
    },
    failed: {
      title: '現在同期できません',
      message: '保存した内容はこの端末に残っています。自動で再試行します。',
    },
    expired: {
      title: '再ログインが必要です',
      message:
        'ログインの有効期限が切れました。保存した内容はこの端末に残っています。',
    },
  },
  notice: {
    details: '詳細',
    expired: '再ログインするまで同期は停止します',
    pendingCount_other: '{{count, number}}件の変更が同期待ちです',
  },
  needsAttention: '要確認',
  errorCount_other: '{{count, number}}件の変更を確認してください',
  errorsKept:
    'アカウントに保存できなかった内容は、対応するまでこの端末に残ります。',
  pending: {
    title: '同期待ち',
    removedRecord: '{{name}}（削除）',
    deletion: 'この端末で削除した項目',
    remaining: 'ほか{{remainingCount, number}}件',
    uploadCount_other: '未アップロードの写真・動画{{count}}件',
  },
  recordTypes: {
    profile_other: 'プロフィールと設定',
    favorite_other: 'お気に入り',
    review_other: 'レビュー',
    seenSpecies_other: '出会った生き物',
    achievementUnlock_other: '実績',
    mySpot_other: 'マイポイント',
    diveLog_other: 'ダイブログ',
    mediaItem_other: '写真・動画',
  },
  causes: {
    futureDate:
      'ダイビングの日時が未来になっています。日時と端末の時計を確認してください。',
    invalid: '保存できない内容が含まれています。',
    deleted: '編集が同期される前に、別の端末で削除されました。',
    logDeleted: '添付先のログが削除されました。',
    notInCatalog: 'この項目はスンビでの掲載を終了しました。',
    accountLimit:
      'アカウントの上限（{{maxRecordCount, number}}件）に達しました。いくつか削除してから再試行してください。',
    mediaLimit:
      'このログにはすでに写真・動画が{{maxMediaCount}}件あります。1件削除してから再試行してください。',
  },
  actions: {
    correct: '修正',
    saveAsNew: '新規保存',
    retry: '再試行',
  },
  resubmitted: '保存しました。次の同期で送信されます。',
  discard: {
    open: '破棄',
    title: 'この変更を破棄しますか？',
    edit: '編集内容は失われます。アカウントに保存済みの内容は残ります。',
    onlyCopy: 'この端末にしかないため、元に戻せません。',
    confirm: '変更を破棄',
  },
};
