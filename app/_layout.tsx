export { CrashScreen as ErrorBoundary } from '@/providers/CrashScreen';
export { RootNavigator as default } from '@/providers/RootNavigator';
