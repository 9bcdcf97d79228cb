export { TodosRoute as default } from '@/ui/shell/tab-routes';
