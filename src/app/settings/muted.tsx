export { MutedScreen as default } from '@/ui/settings/muted-screen';
