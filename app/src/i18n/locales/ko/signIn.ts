import type { Translation } from '../en';

export const signIn: Translation['signIn'] = {
  question: '어떻게 로그인할까요?',
  description: '다음에는 같은 방법으로 바로 시작할게요.',
  otherMethods: '다른 방법으로 로그인',
  failed: '로그인하지 못했어요',
  methods: {
    pin: '간편비밀번호',
    biometric: '생체인증',
    fingerprint: '지문 인증',
    face: '얼굴 인증',
    third_party_cert: '간편인증서',
    financial_cert: '금융인증서',
    joint_cert: '공동인증서',
  },
  hints: {
    pin: '숫자 6자리',
    biometric: '입력 없이 바로',
    third_party_cert: '자주 쓰는 앱에서 승인',
    financial_cert: '클라우드 인증서로 승인',
    joint_cert: '인증서 파일과 비밀번호',
  },
};
