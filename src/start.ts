import './phone/polyfills';
