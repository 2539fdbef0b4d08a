import type { Translation } from '../en';

export const retirement: Translation['retirement'] = {
  title: '은퇴 준비',
};
