import type { ReactElement, ReactNode } from 'react';
import classes from './FactList.module.css';

/** Omits a fact without a value. */
export function FactList({ facts }: { facts: { label: string; value: ReactNode }[] }): ReactElement {
  const knownFacts = facts.filter(({ value }) => Boolean(value));
  return (
    <dl className={classes.list}>
      {knownFacts.map(({ label, value }) => (
        <div key={label} className={classes.row}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
