import type { Translation } from '../en';

export const common: Translation['common'] = {
  brand: '온담',
  consoleName: '온담 업무 콘솔',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  save: '저장',
  retry: '다시 시도',
  loading: '불러오는 중',
  loadFailed: '불러오지 못했어요',
  loadMore: '더 보기',
  status: '상태',
  clearFilters: '조건 지우기',
  unsaved: { title: '저장하지 않고 나갈까요?', message: '저장하지 않은 내용은 사라져요.', confirm: '나가기' },
  noMatches: { title: '검색 결과가 없어요', message: '검색어를 확인하거나 조건을 넓혀 보세요.' },
};

export const navigation: Translation['navigation'] = {
  goHome: '첫 화면으로',
  notFound: { title: '없는 페이지예요', message: '주소를 확인하거나 메뉴에서 골라 주세요.' },
  forbidden: { title: '이 화면을 볼 권한이 없어요', message: '업무에 필요하면 관리자에게 역할을 요청해 주세요.' },
};

export const settings: Translation['settings'] = {
  menu: '계정 메뉴: {{name}}',
  language: '언어',
  appearance: '화면 모드',
  colorSchemes: { auto: '시스템 설정', light: '라이트', dark: '다크' },
};
