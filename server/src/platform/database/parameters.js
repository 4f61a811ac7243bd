/** Objects and arrays are stored as JSON text in both databases. */
export const encodeJson = (value) =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value) ? JSON.stringify(value) : value;
