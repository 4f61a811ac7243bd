import { HOUR } from '@doorstep/core/city-time';
import { sweepUnusedUploads } from './uploads.js';

export default [{ name: 'forget unused uploads', every: HOUR, run: sweepUnusedUploads }];
