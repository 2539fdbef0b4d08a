import type { Translation } from '../en';

export const accountFreeze: Translation['accountFreeze'] = {
  title: '계정 잠금',
  summary: '보이스피싱이 의심되면 바로 잠그세요',
  suspiciousCall: '수상한 전화를 받고 계신가요?',
  offer: {
    badge: '보이스피싱 예방',
    title: '먼저 전화를 끊어 주세요',
    message:
      '온담과 경찰, 검찰은 전화로 돈이나 인증번호를 요구하지 않아요. 조금이라도 의심되면 계정을 잠그세요. 나중에 다시 풀 수 있어요.',
    action: '계정 잠그기',
  },
  confirm: {
    title: '지금 계정을 잠글까요?',
    message: '잠금을 풀 때는 휴대폰 본인 확인과 간편비밀번호가 필요해요.',
    action: '잠그기',
  },
  frozen: {
    badge: '잠금 중',
    since: '{{time}}부터',
    title: '계정이 잠겨 있어요',
    summary: '거래와 보안 설정 변경을 막고 있어요',
    message: '잠금을 풀라고 하는 전화는 사기예요. 전화를 끊고 신고해 주세요.',
  },
  hotlines: {
    title: '신고와 상담',
    police: '경찰청 {{phone}}',
    supervisor: '금융감독원 {{phone}}',
    cannotCall: '이 기기에서는 전화를 걸 수 없어요. 휴대폰에서 {{phone}}번으로 걸어 주세요.',
  },
  effects: {
    title: '계정을 잠그면',
    transactions: { title: '거래를 막아요', detail: '보험료 납입, 대출 상환, 매수와 환매' },
    securityChanges: { title: '보안 설정 변경을 막아요', detail: '비밀번호, 인증서, OTP, 계좌 등록, 기관 연결' },
    devices: { title: '다른 기기를 로그아웃해요', detail: '이 기기에서 조회와 보험금 청구는 할 수 있어요' },
    exceptions: '이미 처리 중인 거래는 그대로 진행돼요. 다른 금융회사의 계좌는 잠기지 않으니 그곳에도 연락해 주세요.',
  },
  hold: {
    title: '{{time}}부터 풀 수 있어요',
    message: '최근에 간편비밀번호를 재설정했어요. 다른 사람의 시도일 수도 있어 그때까지 잠금을 유지해요.',
  },
  blocked: {
    title: '잠금 중에는 이용할 수 없어요',
    message: '계정이 잠겨 있어 거래와 보안 설정 변경을 막고 있어요.',
    action: '잠금 상태 보기',
  },
  lift: {
    title: '잠금 풀기',
    action: '잠금 풀기',
    introduction: '본인인지 확인할게요. 누군가 전화로 시킨 일이라면 여기서 멈춰 주세요.',
    pinPurpose: '계정 잠금을 풀게요',
    done: '계정 잠금을 풀었어요',
  },
};
