import * as z from 'zod';
import { optionalText, parsedText, text } from '../fields.js';
import { parseGstin } from '../gstin.js';
import { parseCompanyPhone } from '../phones.js';
import { UPI_ID_PATTERN } from '../upi.js';

const optionally = (field) => optionalText(100).pipe(field.nullable());

export const businessDetails = z.object({
  name: text(100),
  address: text(300),
  supportPhone: parsedText(parseCompanyPhone, 'company_phone_invalid'),
  supportEmail: optionally(z.email({ error: 'email_invalid' })),
  gstin: optionally(parsedText(parseGstin, 'gstin_invalid')),
  upiId: optionally(z.string().regex(UPI_ID_PATTERN, { error: 'upi_id_invalid' })),
});
