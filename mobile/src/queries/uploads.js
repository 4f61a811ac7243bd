import { messageFor } from '@doorstep/core/messages';
import { MAX_UPLOAD_BYTES } from '@doorstep/core/uploads';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { i18n } from '../i18n';
import { api, ApiError, authHeaders } from '../services/api';
import { apiUrl } from '../services/host';

export const UPLOAD_TIMEOUT_MS = 120_000;

/** The request that posts what `pickFile` gave. A file that is too large is refused here, before any of it is sent. */
export function fileRequest(url, { part, size }, maxBytes) {
  if (size > maxBytes) {
    const code = 'file_too_large';
    const message = messageFor(code, { megabytes: Math.floor(maxBytes / 1e6) }, i18n.language);
    throw new ApiError({ status: 413, code, message });
  }
  const data = new FormData();
  data.append('file', part);
  return { method: 'post', url, data, timeout: UPLOAD_TIMEOUT_MS };
}

/** `mutate(picked)`, with what `pickFile` gave → `{id, type}`. */
export function useUpload() {
  return useMutation({
    mutationKey: ['upload'],
    mutationFn: async (picked) => api.request(fileRequest('/uploads', picked, MAX_UPLOAD_BYTES)),
  });
}

export const useIsUploading = () => useIsMutating({ mutationKey: ['upload'] }) > 0;

/** An expo-image source for a protected picture. On the web each new object is fetched again, hence the memo. */
export function useUploadSource(id) {
  return useMemo(() => (id ? { uri: `${apiUrl}/uploads/${id}`, headers: authHeaders() } : undefined), [id]);
}
