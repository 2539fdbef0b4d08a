import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';
import {
  IoBookOutline,
  IoLeafOutline,
  IoListOutline,
  IoMedkitOutline,
  IoPeopleOutline,
  IoPulseOutline,
} from 'react-icons/io5';
import type { StaffAccount, StaffRole } from '../api/types';
import { AccountsPage } from '../pages/AccountsPage';
import { AuditLogPage } from '../pages/AuditLogPage';
import { ClaimsPage } from '../pages/ClaimsPage';
import { IrpPage } from '../pages/IrpPage';
import { OperationsPage } from '../pages/OperationsPage';
import { CultureRoutes } from './CultureRoutes';

export interface Section {
  name: 'claims' | 'irp' | 'culture' | 'operations' | 'auditLog' | 'accounts';
  pathPattern: string;
  role: StaffRole;
  icon: IconType;
  page: ComponentType;
}

export const SECTIONS: Section[] = [
  { name: 'claims', pathPattern: '/claims/:id?', role: 'reviewer', icon: IoMedkitOutline, page: ClaimsPage },
  { name: 'irp', pathPattern: '/irp/:id?', role: 'reviewer', icon: IoLeafOutline, page: IrpPage },
  { name: 'culture', pathPattern: '/culture/*', role: 'editor', icon: IoBookOutline, page: CultureRoutes },
  { name: 'operations', pathPattern: '/operations', role: 'admin', icon: IoPulseOutline, page: OperationsPage },
  { name: 'auditLog', pathPattern: '/audit-log', role: 'admin', icon: IoListOutline, page: AuditLogPage },
  { name: 'accounts', pathPattern: '/staff', role: 'admin', icon: IoPeopleOutline, page: AccountsPage },
];

export function listAllowedSections({ roles }: StaffAccount): Section[] {
  return SECTIONS.filter(({ role }) => roles.includes(role));
}
