import type { Translation } from '../en';

export const taxCredit: Translation['taxCredit'] = {
  title: '{{year}}년 예상 세액공제',
  progress: '올해 {{contributed}} 입금 · 공제 한도 {{limit}}',
  additional: '{{amount}} 더 넣으면 {{credit}} 더 공제받아요',
  contribute: '{{amount}} 입금하기',
  limitReached: '올해 공제 한도를 모두 채웠어요. 더 넣어도 공제액은 같아요.',
  salary: '내 연간 총급여',
  salaryBands: { lower: '5,500만 원 이하', higher: '5,500만 원 초과' },
  rate: '공제율 {{ratePct}}%로 계산한 예상액이에요.',
  defaultRate: '총급여를 고르기 전에는 {{ratePct}}%로 계산해요.',
  disclaimer: '온담 연금만 합산했고, 낼 세금이 적으면 공제액도 줄어요.',
  preview: {
    once: '세액공제를 약 {{credit}} 더 받아요',
    monthly: '이달부터 넣으면 올해 약 {{credit}} 더 공제받아요',
  },
  previewWithoutCredit: {
    once: '올해 세액공제 한도는 이미 채웠어요',
    monthly: '올해 세액공제 한도는 다른 연금으로 모두 채워져요',
  },
  failed: '세액공제를 불러오지 못했어요.',
};
