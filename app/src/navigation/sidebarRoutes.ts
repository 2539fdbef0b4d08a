import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from './routes';

type RouteName = keyof RootStackParamList | keyof TabParamList;

export type SidebarEntryName = keyof TabParamList | 'Claims' | 'Schedule' | 'Retirement' | 'Settings';

/** Every route stays mounted, so a longer history starts again from the first route. */
const MAX_ROUTE_COUNT = 20;

const TAB_NAMES: string[] = ['Home', 'Contracts', 'Assets', 'Culture'] satisfies (keyof TabParamList)[];

/** The routes that the back button may return to after the sidebar has left them, with the entry that each selects. */
const PAGE_ENTRIES = {
  Tabs: 'Home',
  Home: 'Home',
  Notifications: 'Home',
  Contracts: 'Contracts',
  ContractDetail: 'Contracts',
  Transaction: 'Contracts',
  Coverage: 'Contracts',
  Irp: 'Contracts',
  Assets: 'Assets',
  Connection: 'Assets',
  Culture: 'Culture',
  CultureDetail: 'Culture',
  Claims: 'Claims',
  Claim: 'Claims',
  Schedule: 'Schedule',
  Retirement: 'Retirement',
  Settings: 'Settings',
  Terms: 'Settings',
  Permissions: 'Settings',
  PaymentAccounts: 'Settings',
  Security: 'Settings',
  AccountFreeze: 'Settings',
  Devices: 'Settings',
  LoginHistory: 'Settings',
  Certificates: 'Settings',
  SecurityDevice: 'Settings',
  NotFound: null,
} as const satisfies Partial<Record<RouteName, SidebarEntryName | null>>;

/** The routes that the sidebar closes. The type makes a route that is in neither table an error. */
const FLOW_ENTRIES: Record<Exclude<RouteName, keyof typeof PAGE_ENTRIES>, SidebarEntryName | null> = {
  Join: null,
  SignIn: null,
  ResetPin: null,
  AccountClosed: null,
  PaymentAmount: 'Contracts',
  PaymentConfirm: 'Contracts',
  IrpApplication: 'Contracts',
  LinkInstitutions: 'Assets',
  NewClaim: 'Claims',
  EditClaim: 'Claims',
  AddAccount: 'Settings',
  DataDeletion: 'Settings',
  LiftFreeze: 'Settings',
  EnableBiometrics: 'Settings',
  ImportCertificate: 'Settings',
  TransferCertificate: 'Settings',
  RegisterSecurityDevice: 'Settings',
  ChangePin: 'Settings',
};

const ENTRIES: Record<string, SidebarEntryName | null> = { ...PAGE_ENTRIES, ...FLOW_ENTRIES };

export function getSelectedEntry(routeName: string): SidebarEntryName | null {
  return ENTRIES[routeName] ?? null;
}

export function isFlowRoute(routeName: string): boolean {
  return routeName in FLOW_ENTRIES;
}

export function getEntryRoute(entryName: SidebarEntryName): { name: string; params?: object } {
  return TAB_NAMES.includes(entryName) ? { name: 'Tabs', params: { screen: entryName } } : { name: entryName };
}

/** Opens an entry on top of the visited pages, so that the browser's back button returns to them. */
export function createSidebarAction(state: NavigationState, entryName: SidebarEntryName): NavigationAction {
  const destination = getEntryRoute(entryName);
  if (state.routes[state.index]?.name === destination.name) {
    return CommonActions.navigate(destination.name, destination.params, { merge: destination.name !== 'Tabs' });
  }

  const keySuffix = Date.now();
  const pages = state.routes
    .slice(0, state.routes.length < MAX_ROUTE_COUNT ? undefined : 1)
    .filter(({ name }) => !isFlowRoute(name))
    // The planner is both a page and a form. A new key discards its edits, which makes its BackGuard ask first.
    .map((route, index) =>
      route.name === 'Retirement' ? { ...route, key: `Retirement-${index}-${keySuffix}` } : route,
    );
  const routes = [...pages, { ...destination, key: `${destination.name}-${keySuffix}` }];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
