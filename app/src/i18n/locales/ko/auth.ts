import type { Translation } from '../en';

export const auth: Translation['auth'] = {
  join: '회원가입',
  signIn: '로그인',
  resetPin: '비밀번호 재설정',
  signInAsAnother: '다른 사람으로 로그인',
  prompt: {
    title: '로그인이 필요해요',
    message: '한 번만 로그인하면 보험, 퇴직연금, 대출, 펀드를 모두 볼 수 있어요.',
  },
  intro: {
    join: '이미 가입한 계약이 있으면 찾아 드릴게요.',
    signIn: '처음 쓰는 기기라서 본인 확인을 먼저 할게요.',
    resetPin: '본인 확인을 하고 간편비밀번호를 새로 만들어요.',
  },
  name: { question: '이름을 알려 주세요', label: '이름', placeholder: '신분증에 적힌 이름' },
  birthDate: {
    question: '생년월일을 알려 주세요',
    description: '연도부터 숫자 8자리로 입력해 주세요.',
    label: '생년월일',
    placeholder: '예: 19900101',
  },
  phone: {
    question: '휴대폰 번호를 알려 주세요',
    description: '지금 쓰는 본인 명의 번호를 입력해 주세요. 이름과 생년월일은 통신사에 확인해요.',
    label: '휴대폰 번호',
    placeholder: '010-0000-0000',
  },
  sendCode: '인증번호 받기',
  code: {
    question: '인증번호를 입력해 주세요',
    description: '{{phone}} 번호로 문자를 보냈어요.',
    label: '인증번호 6자리',
  },
  consent: {
    question: '약관에 동의해 주세요',
    description: '세 가지 모두 가입에 꼭 필요해요.',
    notMemberYet: '아직 회원이 아니에요. 두 단계만 더 하면 가입할 수 있어요.',
    agreeToAll: '모두 동의',
    read: '{{title}} 읽기',
    submit: '동의하고 계속하기',
  },
  pin: {
    enter: '간편비밀번호를 눌러 주세요',
    toSignIn: '온담에 로그인할게요',
    alreadyMember: '이미 가입한 회원이에요. 다시 만나 반가워요.',
    create: '간편비밀번호를 만들어 주세요',
    createDescription: '로그인과 거래에 쓸 숫자 6자리예요.',
    repeat: '한 번 더 눌러 주세요',
    repeatDescription: '맞게 입력했는지 확인할게요.',
    mismatch: '비밀번호가 서로 달라요. 처음부터 다시 눌러 주세요.',
    startOver: '처음부터 다시',
    forgot: '비밀번호를 잊으셨나요?',
    outcomeUnknown: '결과를 확인하지 못했어요',
    progress: '{{length}}자리 중 {{enteredCount}}자리 입력됨',
  },
  reset: {
    question: '새로 만들기 전에 확인해 주세요',
    description: '명의 도용을 막기 위한 보호 조치예요.',
    effects: {
      devices: { title: '다른 기기는 로그아웃돼요', detail: '생체인증은 모든 기기에서 꺼져요' },
      otp: { title: '디지털 OTP가 해제돼요', detail: '보안카드는 그대로 쓸 수 있어요' },
      hold: {
        title: '최대 24시간 동안 제한돼요',
        detail: '100만 원 이상 거래에 필요한 OTP·보안카드 등록과 계정 잠금 풀기',
      },
    },
    submit: '비밀번호 새로 만들기',
    cancel: '비밀번호가 기억났어요',
  },
  joined: '온담에 오신 것을 환영해요.',
  pinWasReset: '비밀번호를 바꿨어요. 다른 기기는 로그아웃됐어요.',
};
