import { SECOND } from '@doorstep/core/city-time';
import { tellWaitlist } from './waitlist.js';

export default [{ name: 'tell the waitlist of open cities', every: 5 * SECOND, run: tellWaitlist }];
