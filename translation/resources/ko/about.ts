import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: '숨비 정보',
  nameOrigin: '제주 해녀가 물 위로 올라와 내쉬는 숨비소리에서 따온 이름입니다.',
  version: '버전 {{version}}',
  catalogTitle: '포인트 정보 안내',
  catalogNote:
    '설명, 수심, 난이도와 그림은 AI 모델이 작성한 것으로 실측 자료가 아닙니다. 위치와 생물은 아래 공개 자료에 기록이 있는 경우 대조했습니다. 다이빙 전에 반드시 현지 업체에 확인해 주세요.',
  creditsTitle: '자료 출처',
  creditRoles: {
    positions: '포인트 위치',
    positionsAndRanges: '포인트 위치와 생물 분포',
    species: '생물 이름과 분포',
    weather: '기상·해상 예보',
    tides: '조위 관측소',
    countries: '국가 이름과 경계',
  },
  privacy: {
    title: '개인정보 안내',
    guests: {
      title: '계정 없이 사용할 때',
      text: '서버에 사용자 정보를 저장하지 않습니다. 계정 유무와 관계없이 광고, 이용 분석, 추적은 없습니다.',
    },
    location: {
      title: '위치',
      text: '거리와 추천은 휴대폰 안에서 계산합니다. 위치는 나의 포인트로 저장하거나 위치 정보가 담긴 사진·동영상을 첨부할 때만 서버로 전송됩니다.',
    },
    account: {
      title: '계정을 사용할 때',
      text: '휴대폰 간 동기화를 위해 이메일 주소, 표시 이름, 설정, 다이빙 로그, 사진과 동영상, 즐겨찾기, 나의 포인트, 컬렉션, 업적을 서버에 저장합니다. 이메일은 로그인 코드 발송에만 사용합니다. 부정 사용을 막기 위해 이메일과 IP 주소별 로그인 시도 횟수를 최대 하루 동안 집계합니다.',
    },
    reviews: {
      title: '다른 사람에게 보이는 정보',
      text: '리뷰와 표시 이름만 공개되며 나머지는 모두 비공개입니다. 리뷰 신고 내용은 운영자만 볼 수 있습니다.',
    },
    services: {
      title: '외부 서비스',
      text: '지도는 Apple 또는 Google이 제공하며, 보고 있는 지역이 해당 업체에 전달됩니다. 나의 포인트 예보를 받을 때는 반올림한 위치만 기상 정보 제공처에 보냅니다. 오류 보고는 기종, 시스템 버전과 함께 Sentry로 전송되며 작성하거나 저장한 내용은 포함되지 않습니다.',
    },
    deletion: {
      title: '내보내기와 삭제',
      text: '로그북은 언제든 내보낼 수 있습니다. 설정에서 계정을 삭제하면 데이터가 즉시 삭제되고 리뷰는 이름 없이 남습니다. 서버 백업의 사본은 백업 보관 기간이 끝날 때까지 남습니다.',
    },
  },
};
