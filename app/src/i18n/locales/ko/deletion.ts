import type { Translation } from '../en';

export const deletion: Translation['deletion'] = {
  title: '데이터 삭제 요청',
};
