/**
 * The headers of each field, separated by "|". Case, spaces and punctuation are ignored.
 * If several columns have one field, the header that is listed first takes precedence.
 */
export const FIELD_HEADERS = {
  date: 'date|dive date|start date|date time|date and time|start date time|날짜|일자|일시|다이빙 날짜|日付|日時|年月日|潜水日|日期|潜水日期|日期时间',
  time: 'start time|entry time|time in|time|입수 시간|입수 시각|시작 시간|시각|시간|エントリー時間|エントリー時刻|開始時刻|開始時間|時刻|時間|入水时间|下水时间|开始时间|时间',
  endTime:
    'end time|exit time|time out|출수 시간|출수 시각|종료 시간|エキジット時間|エキジット時刻|終了時刻|終了時間|出水时间|结束时间',
  spotName:
    'site|dive site|site name|spot|dive spot|spot name|point|포인트|다이빙 포인트|포인트명|ポイント|ポイント名|ダイビングポイント|潜点|潜水点|潜点名称',
  location:
    'location|place|region|area|장소|지역|위치|場所|潜水地|エリア|地点|潜水地点|地区',
  country:
    'country|country or region|country code|site country|국가|국가 지역|나라|国|国名|国 地域|国家|国家 地区',
  maxDepthM:
    'max depth|maximum depth|depth max|greatest depth|depth|최대 수심|최고 수심|수심|最大水深|最大深度|水深|深度',
  avgDepthM:
    'avg depth|average depth|mean depth|depth avg|평균 수심|平均水深|平均深度',
  durationMin:
    'runtime|duration|dive duration|dive time|total time|bottom time|minutes|다이빙 시간|잠수 시간|다이브 타임|潜水時間|ダイブタイム|潜水时长|潜水时间|时长',
  waterTempC:
    'water temp|water temperature|bottom temp|min temp|temp|temperature|수온|최저 수온|水温|最低水温',
  visibilityM: 'visibility|vis|viz|시야|透明度|透視度|能见度',
  activity:
    'activity|dive activity|mode|dive mode|활동|アクティビティ|活动|活动类型',
  buddy:
    'buddy|buddies|dive buddy|dive buddy instructor center|버디|バディ|バディー|潜伴',
  notes:
    'notes|note|comments|comment|remarks|memo|메모|노트|비고|メモ|コメント|備考|备注|笔记',
  suit: 'suit|wetsuit|exposure suit|슈트|수트|スーツ|潜水服|潜水衣',
  weightsKg: 'weights|weight|lead|웨이트|ウエイト|ウェイト|配重',
  tankL:
    'tank volume|tank size|cylinder size|cylinder volume|tank|cylinder|탱크|탱크 용량|공기통|タンク|タンク容量|气瓶|气瓶容量',
  startPressureBar:
    'start pressure|starting pressure|pressure start|pressure in|air in|start air|psi in|start psi|bar in|start bar|시작 압력|시작압|입수 압력|시작 잔압|開始圧|開始圧力|開始残圧|起始压力|开始压力|初始压力|起始气压|开始气压|初始气压|入水气压',
  endPressureBar:
    'end pressure|ending pressure|pressure end|pressure out|air out|end air|psi out|end psi|bar out|end bar|종료 압력|종료압|출수 압력|종료 잔압|잔압|終了圧|終了圧力|終了残圧|残圧|结束压力|结束气压|出水气压|残压',
  oxygenPercent:
    'o2|oxygen|oxygen percent|nitrox|gas|산소|산소 농도|기체|酸素|酸素濃度|ガス|氧气|氧浓度|含氧量|气体',
  gear: 'gear|equipment|장비|器材|装备',
  coordinates: 'gps|coordinates|position|좌표|座標|坐标',
  lat: 'latitude|lat|위도|緯度|纬度',
  lon: 'longitude|lon|lng|long|경도|経度|经度',
};

/** These headers are also used for durations, pressures and entry types, so the cells decide. */
export const AMBIGUOUS_TIME_HEADERS = {
  time: 'dive time|in|entry|start|다이빙 시간|잠수 시간|입수|潜水時間|エントリー|潜水时间|入水',
  endTime: 'out|exit|end|출수|エキジット|出水',
};

/** The columns that only Sumbi's own export has. */
export const SUMBI_HEADERS = {
  spotId: 'Sumbi spot ID',
  speciesIds: 'Sumbi species IDs',
  depthProfile: 'Sumbi depth profile',
  createdAt: 'Sumbi created at',
  updatedAt: 'Sumbi updated at',
};
