import { SECOND } from '@doorstep/core/city-time';
import { remindOwners } from './waiting.js';

export default [{ name: 'remind owners of unanswered items', every: 10 * SECOND, run: remindOwners }];
