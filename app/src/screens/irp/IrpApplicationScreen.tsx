import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import type { IrpOverview } from '../../api/types';
import { IrpApplicationSteps } from '../../components/irp/IrpApplicationSteps';
import { IrpLoader } from '../../components/irp/IrpLoader';
import { isOpeningContract } from '../../lib/irp';

export function IrpApplicationScreen(): ReactNode {
  return <IrpLoader>{(overview) => <IrpEditor overview={overview} />}</IrpLoader>;
}

function IrpEditor({ overview: { items, maxMonthlyKrw } }: { overview: IrpOverview }): ReactNode {
  const [application] = items;
  if (application && (application.state === 'submitted' || isOpeningContract(application))) {
    return <StatusRedirect />;
  }
  return (
    <IrpApplicationSteps
      draft={application?.state === 'draft' ? application : undefined}
      initialValues={application?.state === 'approved' ? undefined : application}
      maxMonthlyKrw={maxMonthlyKrw}
    />
  );
}

/** Replaces the form once the application is submitted, here or on another channel. */
function StatusRedirect(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.dispatch(StackActions.popTo('Irp')), [navigation]));
  return null;
}
