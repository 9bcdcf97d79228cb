export { CalendarPickerScreen as default } from '@/ui/calendars/calendar-picker-screen';
