export { RootNavigator as default } from '@/providers/RootNavigator';
