// Kannel's `sendsms` interface, as in its user guide: "SMS Push (send-sms) CGI Variables" and "SMS Push reply codes".

const TIMEOUT_MS = 5000;
// The characters that ASCII and the basic 7-bit GSM alphabet share. Kannel would turn most others into "?".
const SEVEN_BIT = /^[\n A-Za-z0-9!"#$%&'()*+,\-./:;<=>?@_]*$/;

function sendUrl({ gatewayUrl, sender, entityId }, { phone, text, templateId, validMinutes }) {
  const url = new URL(gatewayUrl);
  const dltIds = Object.entries({ entity_id: entityId, template_id: templateId }).filter(([, id]) => id);
  const variables = {
    // Kannel reads the account from the query alone, and fetch refuses "user:password@" in an address.
    username: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    from: sender,
    to: phone,
    text,
    charset: 'UTF-8',
    coding: SEVEN_BIT.test(text) ? '0' : '2',
    validity: validMinutes,
    'meta-data': dltIds.length > 0 && `?smpp?${new URLSearchParams(dltIds)}`,
  };
  url.username = '';
  url.password = '';
  for (const [name, value] of Object.entries(variables)) if (value) url.searchParams.set(name, value);
  return url;
}

/**
 * Hands one message to Kannel. `accepted` says whether Kannel now has it, and `problem` what an admin should know.
 * Kannel's own words are not passed on, since they can quote the number.
 */
export async function sendThroughKannel(smsSettings, message) {
  let status, reply;
  try {
    const response = await fetch(sendUrl(smsSettings, message), {
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    [status, reply] = [response.status, await response.text()];
  } catch {
    return { accepted: false, problem: 'unreachable' };
  }
  if (status < 300) return { accepted: true, problem: reply.startsWith('3:') ? 'line_down' : null };
  if (status === 403) return { accepted: false, problem: 'wrong_password' };
  return { accepted: false, problem: status >= 500 ? 'unreachable' : 'refused' };
}
