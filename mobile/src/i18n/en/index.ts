export { appStatus } from './appStatus';
export { auth } from './auth';
export { booking } from './booking';
export { common } from './common';
export { dashboard } from './dashboard';
export { errors } from './errors';
export { navigation } from './navigation';
export { time } from './time';
