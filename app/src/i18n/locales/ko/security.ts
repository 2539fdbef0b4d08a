import type { Translation } from '../en';

export const security: Translation['security'] = {
  title: '보안',
  summary: '로그인 방법, OTP, 기기 관리',
  sections: { signInMethods: '로그인 방법', securityDevices: '100만 원 이상 거래', privacy: '개인정보 보호' },
  pinSetOn: '{{date}} 설정',
  pinLocked: '잠김',
  toChangePin: '바꾸기 전에 지금 비밀번호를 확인할게요',
  pinChanged: '간편비밀번호를 바꿨어요',
  pinChangedMessage: '다른 기기는 모두 로그아웃됐어요.',
  certificateCount: '{{certificateCount}}개 등록됨',
  noCertificates: '등록된 인증서 없음',
  devices: {
    title: '기기 관리',
    current: '이 기기',
    addedOn: '{{date}} 등록',
    signOutDevice: '{{deviceName}} 로그아웃',
    notice: '잃어버렸거나 모르는 기기가 있다면 로그아웃해 주세요.',
    confirmTitle: '{{deviceName}}에서 로그아웃할까요?',
    confirmMessage: '그 기기에서는 본인 확인을 다시 해야 하고, 생체인증과 디지털 OTP도 해제돼요.',
  },
  history: {
    title: '로그인 기록',
    notice: '내가 하지 않은 로그인이 있다면 간편비밀번호를 바꾸고 그 기기를 로그아웃해 주세요.',
    manageDevices: '기기 관리하기',
    success: '성공',
    failure: '실패',
  },
};
