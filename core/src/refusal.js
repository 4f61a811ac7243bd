import { messageFor, statusFor } from './messages.js';

/**
 * A rule said no. `code` names an entry under messages/, and `params` fills in its sentence.
 * `others` are further refusals of the same input.
 */
export class Refusal extends Error {
  constructor(code, { field, params, others } = {}) {
    super(code);
    Object.assign(this, { code, field, params, others, status: statusFor(code) });
  }

  describe(language) {
    const { code, field, params } = this;
    const others = this.others?.map((other) => messageFor(other.code, other.params, language));
    return { code, message: messageFor(code, params, language), field, params, ...(others && { others }) };
  }
}

/** For a fault in an upload, which always travels in the field `file`. */
export const fileRefusal = (code, params) => new Refusal(code, { field: 'file', params });
