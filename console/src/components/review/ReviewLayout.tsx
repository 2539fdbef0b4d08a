import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './ReviewLayout.module.css';

interface ReviewLayoutProps {
  documents: ReactNode;
  header: ReactNode;
  details: ReactNode;
  decision: ReactNode;
}

export function ReviewLayout({ documents, header, details, decision }: ReviewLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={classes.review}>
      <section className={classes.documents} aria-label={t('documents.title')}>
        {documents}
      </section>
      <div className={classes.panel}>
        <div className={classes.header}>{header}</div>
        <section className={classes.details} aria-label={t('review.details')} tabIndex={0}>
          {details}
        </section>
        <section className={classes.decision} aria-label={t('review.decision')}>
          {decision}
        </section>
      </div>
    </div>
  );
}
