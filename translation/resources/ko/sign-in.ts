import type { signIn as english } from '../en/sign-in';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english> = {
  tagline: '다이빙 로그와 즐겨찾기, 만난 생물을 어느 휴대폰에서나 확인하세요.',
  sessionExpired:
    '동기화를 계속하려면 다시 로그인해 주세요. 저장한 내용은 이 휴대폰에 그대로 있습니다.',
  privacyLink: '개인정보 안내',
  email: {
    title: '로그인 또는 가입',
    label: '이메일',
    hint: '이메일로 코드를 보내 드립니다. 비밀번호는 필요 없습니다.',
    invalid: 'name@example.com 형식의 이메일 주소를 입력해 주세요.',
    submit: '코드 받기',
  },
  code: {
    title: '이메일을 확인해 주세요',
    sent: '{{email}} 주소로 코드를 보냈습니다. {{minutes}}분 동안 유효합니다.',
    label: '6자리 코드',
    submit: '계속',
    incomplete: '이메일에 있는 숫자 6자리를 입력해 주세요.',
    incorrectCode:
      '코드가 일치하지 않습니다. 가장 최근 이메일을 확인해 주세요.',
    expiredCode: '더 이상 쓸 수 없는 코드입니다. 새 코드를 받아 주세요.',
    resend: '코드 다시 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    changeEmail: '이메일 변경',
  },
  displayName: {
    title: '어떤 이름을 쓸까요?',
    label: '표시 이름',
    hint: '리뷰를 쓰면 다른 다이버에게 이 이름이 보입니다.',
  },
};
