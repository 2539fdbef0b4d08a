import type { Translation } from '../en';

export const securityDevices: Translation['securityDevices'] = {
  kinds: { digital_otp: '디지털 OTP', security_card: '보안카드' },
  statuses: { active: '사용 중', suspended: '정지됨' },
  register: '등록',
  replace: '재등록',
  explanations: {
    digital_otp: '30초마다 바뀌는 번호로 100만 원 이상 거래를 승인해요. PC에서도 쓸 수 있어요.',
    security_card: '온담이 발급한 카드에 적힌 숫자로 100만 원 이상 거래를 승인해요.',
  },
  useInstead: { digital_otp: '디지털 OTP로 승인하기', security_card: '보안카드로 승인하기' },
  hold: {
    title: '아직 등록할 수 없어요',
    message:
      '안전을 위해 비밀번호를 재설정한 직후에는 OTP나 보안카드를 등록할 수 없어요. 100만 원 미만은 지금도 거래할 수 있어요.',
    hoursLeft: '{{hours}}시간 남았어요',
    hoursAndMinutesLeft: '{{hours}}시간 {{minutes}}분 남았어요',
    minutesLeft: '{{minutes}}분 남았어요',
  },
  registration: {
    question: '먼저 본인인지 확인할게요',
    description: '간편비밀번호를 누르면 인증번호와 함께 1원을 보내 드려요.',
    pinPurpose: { digital_otp: '디지털 OTP를 등록할게요', security_card: '보안카드를 등록할게요' },
    done: { digital_otp: '디지털 OTP를 등록했어요', security_card: '보안카드를 등록했어요' },
    doneMessage: '이제 100만 원 이상도 거래할 수 있어요.',
  },
  otp: {
    codeLabel: 'OTP 번호',
    question: 'OTP 번호를 입력해 주세요',
    description: '온담 앱의 보안 메뉴나 인증 앱에 보이는 숫자 6자리예요.',
    installedQuestion: 'OTP로 승인할게요',
    installedDescription: '이 휴대폰에 OTP가 있어서 입력하지 않아도 돼요.',
    useCode: '이 번호로 계속하기',
    unavailable: '번호를 볼 수 없나요? OTP 재등록',
    onThisPhone: '이 휴대폰에 있어요',
    elsewhere: '다른 휴대폰이나 인증 앱에 있어요',
  },
  authenticator: {
    question: '인증 앱에 온담을 추가해 주세요',
    description: '아래 QR 코드를 찍고, 앱에 나타난 숫자 6자리를 입력해 주세요.',
    qrCode: '인증 앱 등록용 QR 코드',
    setupKey: '찍을 수 없다면 이 키를 입력해 주세요.',
  },
  card: {
    question: '{{firstPosition}}번 앞 2자리와\n{{secondPosition}}번 뒤 2자리를 입력해 주세요',
    warning: '온담은 보안카드 번호 전체를 절대 묻지 않아요.',
    answerLabel: '순서대로 4자리',
    unavailable: '카드가 없나요? 디지털 OTP 등록',
    serialQuestion: '보안카드 일련번호를 알려 주세요',
    serialDescription: '보안카드 위쪽에 적혀 있어요.',
    serialLabel: '일련번호',
  },
  waitForNextCode: '지금 번호는 방금 사용했어요. 다음 번호가 나올 때까지 잠시 기다려 주세요.',
};
