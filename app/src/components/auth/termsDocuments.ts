export const TERMS_DOCUMENTS = ['service', 'privacy', 'electronicFinance'] as const;
export type TermsDocument = (typeof TERMS_DOCUMENTS)[number];
