import type { logEditor as english } from '../en/log-editor';
import type { Translation } from '../translation';

export const logEditor: Translation<typeof english> = {
  newTitle: '新潜水记录',
  editTitle: '编辑潜水记录',
  save: '保存记录',
  date: '日期',
  time: '入水时间',
  pickerTitles: {
    date: '当地日期',
    time: '当地时间',
  },
  minuteUnit: '分钟',
  details: '详细信息（选填）',
  equipment: '装备',
  tankHint: '请填水容积而非立方英尺：80 ft³ 的 AL80 为 11.1 L。',
  wetsuit: '{{thicknessMm}}mm 湿衣',
  drysuit: '干衣',
  addSpecies: '添加海洋生物',
  removeSpecies: '移除{{name}}',
  placeholders: {
    buddy: '多人用逗号分隔',
    notes: '有什么想记住的？',
    gear: '电脑表、相机、手电…',
  },
  draftRestored: '已恢复未完成的日志。',
  startOver: '重新填写',
  discardDraft: '放弃未完成的日志？',
  noMatches: '没有匹配结果',
  errors: {
    range: '{{min}} 至 {{max}} {{unit}}',
    wholeMinutes: '请输入整数分钟，如 45。',
    futureDate: '按当地时间，这个时刻还未到来。',
    exceedsMaxDepth: '不能超过最大深度。',
    exceedsStartPressure: '不能高于起始气压。',
    logbookFull:
      '日志最多可保存 {{maxCount, number}} 条记录。请先删除一条再保存。',
  },
  spotPicker: {
    title: '选择潜点',
    search: '搜索潜点',
    recent: '最近',
    nearby: '附近',
    catalog: '全球潜点',
    add: '添加我的潜点',
    addNamed: '将“{{name}}”添加到我的潜点',
    noMatches: '把它添加到我的潜点吧，只需一个名称。',
  },
  speciesPicker: {
    title: '海洋生物',
    search: '搜索海洋生物',
    local: '此潜点的生物',
    others: '图鉴中的生物',
    done: '完成（{{selectedCount}}）',
    noMatches: '试试其他名称，或把它写在备注里。',
  },
};
