import { messageFor, statusFor } from './messages.js';

/** A rule said no. `code` names an entry under messages/, and `params` fills in its sentence. */
export class Refusal extends Error {
  constructor(code, { field, params } = {}) {
    super(code);
    Object.assign(this, { code, field, params, status: statusFor(code) });
  }

  describe(language) {
    const { code, field, params } = this;
    return { code, message: messageFor(code, params, language), field, params };
  }
}
