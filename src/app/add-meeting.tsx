export { AddMeetingScreen as default } from '@/ui/add-meeting/add-meeting-screen';
