import type { Translation } from '../en';

export const home: Translation['home'] = {
  greeting: '{{name}}님, 안녕하세요',
  greetingWithoutName: '안녕하세요',
  netWorthFailed: '순자산을 불러오지 못했어요.',
  openAssets: '순자산 {{amount}}. 자산 보기',
  openAssetsWithChange: '순자산 {{amount}}, {{period}} {{change}}. 자산 보기',
  addAsset: '자산 추가',
  groupCount: '{{group}} {{contractCount}}건',
  emptyMessage: '온담의 보험, 퇴직연금, 대출, 펀드에 가입하면 여기에서 바로 볼 수 있어요.',
  guest: {
    title: '보험부터 연금, 자산까지\n한곳에 담았어요',
    message: '휴대폰 번호로 간편하게 시작하세요.',
  },
};
