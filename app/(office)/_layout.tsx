export { OfficeNavigator as default } from '@/providers/OfficeNavigator';

/** A link to any screen has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
