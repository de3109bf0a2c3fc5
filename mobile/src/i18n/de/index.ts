export { common } from './common';
export { navigation } from './navigation';
export { time } from './time';
