import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: '同步',
  syncNow: '立即同步',
  lastSynced: '上次同步：{{time}}',
  neverSynced: '这部手机尚未完成同步',
  firstSyncIncomplete: '这部手机完成同步后，账号里保存的内容会显示在这里。',
  status: {
    idle: {
      title: '已是最新',
      message: '你的更改会保存到账号，并自动同步到其他手机。',
    },
    syncing: {
      title: '正在同步…',
      message: '正在同步你的更改，期间可以继续使用应用。',
    },
    offline: {
      title: '没有网络',
      message: '你保存的内容都留在这部手机上，联网后会自动同步。',
    },
    failed: {
      title: '暂时无法同步',
      message: '你保存的内容仍在这部手机上，Sumbi 会自动重试。',
    },
    expired: {
      title: '请重新登录',
      message: '登录已过期。你保存的内容仍在这部手机上。',
    },
  },
  notice: {
    details: '详情',
    expired: '重新登录后恢复同步',
    pendingCount_other: '{{count, number}} 项更改等待同步',
  },
  needsAttention: '需要处理',
  errorCount_other: '{{count, number}} 项更改需要处理',
  errorsKept: '未能保存到账号的内容会留在这部手机上，等你处理。',
  pending: {
    title: '等待同步',
    removedRecord: '{{name}}（已移除）',
    deletion: '在这部手机上删除的内容',
    remaining: '另有 {{remainingCount, number}} 项',
    uploadCount_other: '{{count}} 项照片或视频待上传',
  },
  recordTypes: {
    profile_other: '个人资料和设置',
    favorite_other: '收藏',
    review_other: '点评',
    seenSpecies_other: '见过的生物',
    achievementUnlock_other: '成就',
    mySpot_other: '我的潜点',
    diveLog_other: '潜水日志',
    mediaItem_other: '照片和视频',
  },
  causes: {
    futureDate: '入水时间晚于当前时间。请检查日期、时间和手机时钟。',
    invalid: '部分内容无法保存。',
    deleted: '你的更改尚未同步，此内容就已在其他手机上删除。',
    logDeleted: '所属的潜水日志已被删除。',
    notInCatalog: 'Sumbi 已不再收录对应的内容。',
    accountLimit:
      '账号已达到 {{maxRecordCount, number}} 条的上限。请删除一些后重试。',
    mediaLimit:
      '这条日志的照片和视频已有 {{maxMediaCount}} 项，请移除一项后重试。',
  },
  actions: {
    correct: '修改',
    saveAsNew: '另存为新记录',
    retry: '重试',
  },
  resubmitted: '已保存，将在下次同步时发送。',
  discard: {
    open: '放弃',
    title: '放弃这项更改？',
    edit: '你的更改将丢失，账号中的版本保持不变。',
    onlyCopy: '此内容仅有这一份，放弃后无法恢复。',
    confirm: '放弃更改',
  },
};
