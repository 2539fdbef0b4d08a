import type { Translation } from '../en';

export const auth: Translation['auth'] = {
  title: '직원 로그인',
  description: '업무 이메일과 인증 앱으로 로그인해요.',
  recovery: '비밀번호나 인증 앱을 잃어버렸다면 관리자에게 문의해 주세요.',
  signIn: '로그인',
  signOut: '로그아웃',
  email: { label: '이메일', invalid: '이메일 주소를 정확히 입력해 주세요.' },
  password: { label: '비밀번호', required: '비밀번호를 입력해 주세요.', toggle: '비밀번호 보기' },
  code: { label: '인증 앱 코드', placeholder: '숫자 6자리', invalid: '인증 앱의 숫자 6자리를 입력해 주세요.' },
  expired: {
    title: '로그인이 만료됐어요',
    message: '다시 로그인하면 이어서 할 수 있어요. 입력한 내용은 그대로 있어요.',
    switchAccount: '다른 계정으로 로그인',
  },
};

export const setup: Translation['setup'] = {
  title: '계정 설정',
  password: {
    label: '새 비밀번호',
    placeholder: '{{minLength}}자 이상',
    tooShort: '{{minLength}}자 이상 입력해 주세요.',
  },
  confirmation: { label: '비밀번호 확인', mismatch: '비밀번호가 서로 달라요.' },
  qrCode: '인증 앱 등록용 QR 코드',
  scan: '인증 앱으로 QR 코드를 찍거나 아래 키를 입력해 주세요.',
  submit: '설정 마치고 로그인',
  invalidLink: '사용할 수 없는 링크예요',
  goToSignIn: '로그인하러 가기',
};
