export { MeetingScreen as default } from '@/ui/meeting/meeting-screen';
