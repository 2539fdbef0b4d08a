import type { Translation } from '../en';

export const biometrics: Translation['biometrics'] = {
  offer: { fingerprint: '다음부터 지문으로 인증할까요?', face: '다음부터 얼굴로 인증할까요?' },
  offerMessage: '입력 없이 로그인하고 거래해요. 생체 정보는 이 휴대폰 밖으로 나가지 않아요.',
  turnOn: '사용하기',
  notNow: '다음에 할게요',
  purpose: '생체인증을 켤게요',
  enabled: { fingerprint: '지문 인증을 켰어요', face: '얼굴 인증을 켰어요' },
  enabledMessage: '간편비밀번호도 계속 쓸 수 있어요.',
  unavailable: {
    unsupported: '이 기기에서는 쓸 수 없어요',
    notEnrolled: '휴대폰 설정에서 먼저 등록해 주세요',
    notEnabled: '로그인한 뒤 설정에서 켤 수 있어요',
  },
};
