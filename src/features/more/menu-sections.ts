import type { IconName, Tone } from '@/design-system';
import type { Permission } from '@/domain/staff';
import type { TranslationKey } from '@/i18n';

export interface MenuItem {
  route: `/${string}`;
  titleKey: TranslationKey;
  icon: IconName;
  tone: Tone;
}

interface MenuSection {
  titleKey: TranslationKey;
  permission: Permission;
  items: MenuItem[];
}

export const MENU_SECTIONS: MenuSection[] = [
  {
    titleKey: 'more.sections.counter',
    permission: 'sell',
    items: [
      { route: '/bills', titleKey: 'more.bills', icon: 'receipt-text-outline', tone: 'primary' },
      { route: '/reports', titleKey: 'more.reports', icon: 'chart-bar', tone: 'info' },
      { route: '/closings', titleKey: 'more.closings', icon: 'cash-check', tone: 'warning' },
      {
        route: '/customers',
        titleKey: 'more.customers',
        icon: 'account-group-outline',
        tone: 'info',
      },
      { route: '/chhapans', titleKey: 'more.chhapans', icon: 'pine-tree', tone: 'success' },
    ],
  },
  {
    titleKey: 'more.sections.office',
    permission: 'manageOffice',
    items: [
      { route: '/attention', titleKey: 'more.attention', icon: 'bell-outline', tone: 'danger' },
      {
        route: '/price-list',
        titleKey: 'more.priceList',
        icon: 'tag-multiple-outline',
        tone: 'warning',
      },
      { route: '/staff', titleKey: 'more.staff', icon: 'badge-account-outline', tone: 'info' },
      {
        route: '/office-profile',
        titleKey: 'more.officeProfile',
        icon: 'office-building-outline',
        tone: 'primary',
      },
    ],
  },
  {
    titleKey: 'more.sections.phone',
    permission: 'scan',
    items: [
      { route: '/scan-log', titleKey: 'more.scanLog', icon: 'history', tone: 'success' },
      { route: '/sync', titleKey: 'more.sync', icon: 'cloud-sync-outline', tone: 'info' },
      { route: '/settings', titleKey: 'more.settings', icon: 'cog-outline', tone: 'neutral' },
    ],
  },
];
