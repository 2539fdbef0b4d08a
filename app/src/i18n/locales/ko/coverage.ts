import type { Translation } from '../en';

export const coverage: Translation['coverage'] = {
  title: '내 보장 한눈에',
  summary: '가입한 보험의 보장을 모아서 봐요',
  monthlyPremium: '매달 내는 보험료',
  policyCounts: '온담 보험 {{ownCount}}건 · 연결한 보험 {{linkedCount}}건',
  excludesUnreported: '보험사가 알려 주지 않은 보험료는 빠져 있어요',
  byKind: '종류별 보장',
  byPolicy: '보험별 월 보험료',
  ownInsurer: '온담',
  unreported: '금액 정보 없음',
  noCoverage: '보장 없음',
  syncing: '연결한 보험사에서 가입 내역을 불러오고 있어요.',
  footnote:
    '유지 중인 보험만 계산해요. 연결한 보험은 특약을 뺀 주계약만 보여요. 실제 보험금은 각 보험의 약관에 따라 달라져요.',
  statuses: { covered: '보장 중', overlapping: '중복', none: '없음' },
  kinds: {
    death: { name: '사망', shortName: '사망', description: '남은 가족이 받아요' },
    medical_expense: { name: '실손의료비', shortName: '실손', description: '병원비 보장 한도예요' },
    cancer: { name: '암', shortName: '암', description: '암으로 진단되면 받아요' },
    accident: { name: '상해', shortName: '상해', description: '다쳤을 때 받아요' },
  },
  overlap: {
    title: '실손보험 {{policyCount}}건이 겹쳐요',
    message: '실손보험은 실제 낸 병원비만큼만 나눠 보상해요. 여러 개 가입해도 중복으로 받을 수 없어요.',
  },
  outdated: {
    title: '{{insurerName}} 연결을 확인해 주세요',
    message: '이 보험사의 보장이 빠졌거나 최신이 아닐 수 있어요.',
  },
  link: { title: '다른 보험사 연결하기', message: '다른 곳에서 가입한 보험은 아직 빠져 있어요' },
  empty: { title: '유지 중인 보험이 없어요', message: '보험사를 연결하면 흩어진 보장을 한눈에 볼 수 있어요.' },
};
