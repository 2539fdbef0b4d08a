import type { ReactNode } from 'react';
import { IrpIntroduction } from '../../components/irp/IrpIntroduction';
import { IrpLoader } from '../../components/irp/IrpLoader';
import { IrpStatus } from '../../components/irp/IrpStatus';

/** The status of the newest application, or the introduction for a member who has none. */
export function IrpScreen(): ReactNode {
  return (
    <IrpLoader>
      {({ items: [application], maxMonthlyKrw }) =>
        application ? (
          <IrpStatus application={application} maxMonthlyKrw={maxMonthlyKrw} />
        ) : (
          <IrpIntroduction maxMonthlyKrw={maxMonthlyKrw} />
        )
      }
    </IrpLoader>
  );
}
