export { appStatus } from './appStatus';
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { navigation } from './navigation';
export { time } from './time';
