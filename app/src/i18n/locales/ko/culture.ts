import type { Translation } from '../en';

export const culture: Translation['culture'] = { title: '문화' };
