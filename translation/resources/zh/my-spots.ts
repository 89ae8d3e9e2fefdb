import type { mySpots as english } from '../en/my-spots';
import type { Translation } from '../translation';

export const mySpots: Translation<typeof english> = {
  title: '我的潜点',
  add: '添加潜点',
  pinLabel: '{{name}}，我的潜点',
  diveCount_other: '{{count, number}} 潜',
  depth: '最深 {{depth}}',
  noPosition: '尚未设置位置',
  noMatch: {
    title: '没有匹配结果',
    message: '请换个关键词试试。',
  },
  list: {
    search: '搜索名称、国家或备注',
    emptyTitle: '记下你自己的潜点',
    emptyMessage:
      '添加未收录的岸礁、采石场或沉船，即可查看预报并记录潜水。仅你自己可见。',
    offline: '没有网络，联网后会更新评分。',
    unavailable: '部分评分暂时无法获取。',
  },
  detail: {
    private: '此潜点仅自己可见',
    forecastScope: '浪高和水温取自最近的海域，不适用于湖泊或天坑。',
    addPositionMessage: '添加位置后即可查看海况和 7 天预报。',
    addPosition: '添加位置',
    delete: '删除潜点',
    deleteTitle: '删除此潜点？',
    deleteMessage:
      '此潜点将从你的所有手机上删除。在这里记录的潜水日志仍会保留。',
  },
  missing: {
    title: '此潜点已被删除',
  },
  editor: {
    newTitle: '新潜点',
    editTitle: '编辑潜点',
    rejected: '此版本未能同步。请检查后重新保存。',
    name: '名称',
    nameHint: '只需填写名称，其余可以稍后补充。',
    difficulty: '难度',
    maxDepth: '最大深度',
    activities: '活动',
    notes: '备注',
    notesPlaceholder: '入水点、停车、水流…',
  },
  position: {
    label: '坐标',
    hint: '按纬度、经度的顺序输入或粘贴。',
    readAs: '识别为 {{coordinates}}',
    chooseOnMap: '在地图上选择',
    useLocation: '使用当前位置',
    deniedMessage: '请在设置中允许定位，以便把当前位置标记为潜点。',
    mapHint: '移动地图，让图钉对准你的潜点。',
    confirm: '使用此位置',
    errors: {
      unrecognized:
        '请按 33.2264, 126.5661 或 33°13.58′N 126°33.97′E 的格式输入。',
      singleCoordinate: '只识别到一个坐标。请用逗号加空格分隔纬度和经度。',
      ambiguousComma:
        '无法判断逗号是小数点还是分隔符。请用逗号加空格分隔纬度和经度。',
      ambiguous:
        '可能是 {{first}}，也可能是 {{second}}。请在纬度后加 N 或 S，经度后加 E 或 W。',
      signAndDirection: '负号和方位字母只能使用一种。',
      sameAxis: '一个坐标应带 N 或 S，另一个应带 E 或 W。',
      minutesOutOfRange: '分和秒必须小于 60。',
      longitudeFirst: '第一个数超出纬度范围。如果它是经度，请交换顺序。',
      outOfRange: '纬度最大为 90°，经度最大为 180°。',
    },
  },
  country: {
    label: '国家或地区',
    none: '无',
    search: '搜索国家或地区',
  },
};
