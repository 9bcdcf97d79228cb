export { MeetingsRoute as default } from '@/ui/shell/tab-routes';
