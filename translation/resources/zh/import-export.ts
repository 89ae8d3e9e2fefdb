import type { importExport as english } from '../en/import-export';
import type { Translation } from '../translation';

export const importExport: Translation<typeof english> = {
  title: '导入和导出',
  unknownSpot: '未知潜点',
  syncIncomplete: '日志全部下载到这部手机后，即可导入和导出。',
  lastImport_other: '已导入 {{count, number}} 条日志',
  import: {
    title: '导入以前的日志',
    message:
      '先从其他应用、潜水电脑软件或电子表格导出日志，再选择该文件。保存前可以先预览。',
    chooseFile: '选择文件',
  },
  fileErrors: {
    tooLarge: '文件超过 {{maxSizeMb}} MB。请将日志分成几个较小的文件导出。',
    notUtf8:
      '此文件不是 UTF-8 文本。请在电子表格中选择“另存为”→“CSV UTF-8”，或在潜水应用中导出为 UDDF。',
    unsupportedFormat:
      '这似乎不是潜水日志。请选择 UDDF、Subsurface 或 CSV 文件。',
    malformed:
      '文件在第 {{row}} 行附近被截断或已损坏，未导入任何内容。请重新导出。',
    noDives: '此文件中没有潜水日志。请选择其他文件。',
    tooManyDives:
      '最多可保存 {{maxCount, number}} 条日志，导入此文件会超出上限。请减少导出的数量。',
  },
  progress: {
    reading: '正在读取日志…',
    saving: '正在保存日志…',
  },
  columns: {
    title: '核对表格',
    section: '列',
    hint: '将导入 {{totalCount}} 列中的 {{mappedCount}} 列。点按某一列可更改对应的项目。',
    untitled: '第 {{number}} 列',
    ignored: '不导入',
    ignoredHeaders: '不导入的列：{{headers}}',
    missing: '请选择“{{field}}”对应的列。',
    unanswered_other: '请先回答 {{count}} 个问题。',
    continue: '预览日志',
  },
  questions: {
    dateOrder: '“{{example}}”是哪一天？',
    depth: '深度或能见度“{{example}}”的单位是什么？',
    temperature: '水温“{{example}}”的单位是什么？',
    weight: '配重“{{example}}”的单位是什么？',
    pressure: '气压“{{example}}”的单位是什么？',
    duration: '潜水时长“{{example}}”的单位是什么？',
    clockDuration: '潜水时长“{{example}}”中第一个数字的单位是什么？',
  },
  answers: {
    DMY: '日/月/年',
    MDY: '月/日/年',
    YMD: '年/月/日',
    h: '小时',
    min: '分钟',
    s: '秒',
  },
  fields: {
    date: '日期',
    time: '入水时间',
    endTime: '出水时间',
    dateTime: '日期和时间',
    spotName: '潜点',
    location: '地点',
    country: '国家或地区',
    maxDepthM: '最大深度',
    avgDepthM: '平均深度',
    durationMin: '潜水时长',
    waterTempC: '水温',
    visibilityM: '能见度',
    activity: '活动',
    buddy: '潜伴',
    notes: '备注',
    suit: '潜水服',
    weightsKg: '配重',
    tankL: '气瓶',
    startPressureBar: '起始气压',
    endPressureBar: '结束气压',
    oxygenPercent: '氧浓度',
    gear: '装备',
    coordinates: '坐标',
    lat: '纬度',
    lon: '经度',
    spotId: 'Sumbi 中的潜点',
    speciesIds: '遇见的生物',
    depthProfile: '深度曲线',
    createdAt: '创建时间',
    updatedAt: '修改时间',
  },
  preview: {
    title: '确认导入',
    nothingNew: '没有可导入的新日志',
    row: '行',
    mySpot: '我的潜点',
    newDives: {
      label: '新日志',
      hint: '导入后仍可撤销。',
      empty: '此文件没有可添加的日志。',
    },
    duplicates: {
      label: '重复',
      hint: '这些日志已经存在，将保持不变。',
      empty: '没有与现有日志重复的记录。',
    },
    errors: {
      label: '问题',
      hint: '如需保留这些内容，请修改文件后重新选择。',
      empty: '所有记录均已读取。',
    },
    newSpots_other:
      '{{count, number}} 个潜点将加入“我的潜点”，之后可以重命名。',
    save_other: '导入 {{count, number}} 条日志',
  },
  reasons: {
    invalid: '{{field}}：无法读取',
    invalidTank: '气瓶：请填写升数（12 L）或型号（AL80），勿填立方英尺',
    required: '{{field}}：缺失',
    tooSmall: '{{field}}：数值过小',
    tooLarge: '{{field}}：数值过大',
    tooLong: '{{field}}：过长',
    futureDate: '日期晚于当前时间',
    exceedsMaxDepth: '平均深度大于最大深度',
    exceedsStartPressure: '结束气压高于起始气压',
    plannedDive: '这是潜水计划，不是实际记录',
    extraCells: '此行的单元格多于表头',
    missingCells: '文件在此行被截断',
  },
  outcomes: {
    skipped: '将跳过此行。',
    omitted: '导入时将略去此数值。',
    shortened: '导入时将截短此文本。',
  },
  undo: {
    action: '撤销',
    title: '撤销这次导入？',
    message:
      '将删除导入的日志，以及只有这些日志使用的“我的潜点”。其他日志会保留。',
    changed_other:
      '其中 {{count, number}} 条在导入后经过编辑，或添加了照片、视频。',
    remove_other: '删除 {{count, number}} 条日志',
    removeUnchanged_other: '仅删除未更改的 {{count, number}} 条',
    removeAll: '全部删除，包括我的更改',
    done_other: '已删除 {{count, number}} 条日志',
  },
  export: {
    title: '导出日志',
    offer: '保留一份日志副本',
    message_other:
      '将全部 {{count, number}} 条日志保存为一个文件，不含照片和视频。',
    empty: '记录潜水后，即可在此导出日志。',
    uddf: {
      action: '导出为 UDDF',
      hint: '适用于其他潜水应用',
      sizeWarning:
        '日志较多，UDDF 文件可能过大而无法再次导入 Sumbi。请保存一份 CSV 文件作为备份。',
    },
    csv: {
      action: '导出为 CSV',
      hint: '适用于电子表格',
    },
  },
};
