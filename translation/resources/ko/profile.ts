import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  title: '내 다이빙',
  guest: {
    title: '나만의 숨비 만들기',
    message:
      '로그인하면 로그와 즐겨찾기를 저장하고 생물과 배지를 모을 수 있습니다.',
    languageAndUnits: '언어와 단위',
  },
};
