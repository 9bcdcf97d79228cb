import './phone/polyfills';
import './phone/tasks';
