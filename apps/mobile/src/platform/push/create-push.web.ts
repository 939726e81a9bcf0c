import { NO_PUSH } from './device-push';

export const createPush = () => NO_PUSH;
