import type { Translation } from '../en';

export const settings: Translation['settings'] = {
  title: '설정',
  sections: { account: '계정', display: '화면', terms: '약관' },
  language: { title: '언어', system: '기기 설정과 같게', ko: '한국어', en: 'English' },
  appearance: { title: '화면 모드', system: '기기 설정과 같게', light: '밝게', dark: '어둡게' },
  hideAmounts: { title: '금액 숨기기', description: '입력하거나 승인할 때는 보여요' },
  version: '온담 {{version}}',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '이 기기에 저장된 계약 정보는 지워져요. 간편비밀번호로 다시 로그인할 수 있어요.',
  },
};
