export { WaitingScreen as default } from '@/features/auth';
