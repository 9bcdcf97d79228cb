export { CatchUpScreen as default } from '@/ui/catch-up/catch-up-screen';
