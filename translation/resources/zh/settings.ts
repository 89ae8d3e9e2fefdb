import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '设置',
  language: '语言',
  units: '单位',
  unitSystems: {
    metric: '公制 (m, °C)',
    imperial: '英制 (ft, °F)',
  },
  homeHemisphere: '所在半球',
  sections: {
    general: '通用',
    account: '账号',
  },
  priorDives: {
    title: '此前的潜水次数',
    explanation:
      '接着以前的潜水日志继续编号。只影响日志编号，不计入统计和成就。',
    label: '潜水次数',
    hint: '第一条日志将记为第 {{number}} 潜。',
    invalid: '请输入 0 到 {{max}} 之间的整数。',
  },
  signOut: {
    title: '退出登录',
    synced: {
      title: '在这部手机上退出登录？',
      message:
        '潜水日志会保留在你的账号中，并从这部手机上移除。再次登录需要联网。',
      confirm: '退出登录',
    },
    unsynced: {
      title: '尚未同步，仍要退出？',
      message_other:
        '有 {{count, number}} 项更改只保存在这部手机上，退出后将被删除。',
      confirm: '删除并退出',
    },
  },
  deleteAccount: {
    title: '删除账号',
    warning: '此操作无法撤销',
    consequences:
      '你的潜水日志、照片和视频、收藏、我的潜点、图鉴收集和成就将立即从 Sumbi 删除，其他手机上的数据会在下次联网时删除。\n\n你的点评会保留，署名为“已注销的潜水员”。',
    confirmationWord: '删除',
    label: '请输入“{{word}}”以确认',
    submit: '永久删除账号',
    deleted: '账号已删除。',
  },
};
