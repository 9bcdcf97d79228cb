export { connectWindow as connect } from '@/desktop/window/connection';
