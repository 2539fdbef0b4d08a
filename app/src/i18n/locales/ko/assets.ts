import type { Translation } from '../en';

export const assets: Translation['assets'] = {
  title: '자산',
};
