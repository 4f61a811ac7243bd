import sharp from 'sharp';
import { fileForm } from './caller.js';

export const plainPicture = (background = 'teal') =>
  sharp({ create: { width: 320, height: 200, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Uploads `bytes`, or a plain picture, as `user`. Gives the upload's id. */
export const uploadAs = async (user, bytes) =>
  (await user.post('/uploads', fileForm(bytes ?? (await plainPicture())))).id;
