export { TabNavigator as default } from '@/providers/TabNavigator';
