import type { Translation } from '../en';

export const connections: Translation['connections'] = {
  title: '연결한 기관',
  link: '기관 연결',
};
