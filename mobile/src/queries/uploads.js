import { messageFor } from '@doorstep/core/messages';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MB } from '@doorstep/core/uploads';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { i18n } from '../i18n';
import { api, ApiError, authHeaders } from '../services/api';
import { apiUrl } from '../services/host';

export const UPLOAD_TIMEOUT_MS = 120_000;

/** `mutate(picked)`, with what `pickFile` gave → `{id, type}`. */
export function useUpload() {
  return useMutation({
    mutationFn: async ({ part, size }) => {
      if (size > MAX_UPLOAD_BYTES) {
        const code = 'file_too_large';
        throw new ApiError({
          status: 413,
          code,
          message: messageFor(code, { megabytes: MAX_UPLOAD_MB }, i18n.language),
        });
      }
      const data = new FormData();
      data.append('file', part);
      return api.request({ method: 'post', url: '/uploads', data, timeout: UPLOAD_TIMEOUT_MS });
    },
  });
}

/** An expo-image source for a protected picture. On the web each new object is fetched again, hence the memo. */
export function useUploadSource(id) {
  return useMemo(() => (id ? { uri: `${apiUrl}/uploads/${id}`, headers: authHeaders() } : undefined), [id]);
}
