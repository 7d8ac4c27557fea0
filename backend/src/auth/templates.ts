import type { Email, Sms } from './senders.js';

export const CODE_LIFETIME_MINUTES = 10;

const EXPIRY_NOTICE = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const IGNORE_NOTICE = 'If you didn’t ask to sign in, you can ignore this email.';

// No template takes text from a user, so none needs escaping. Mail clients require inline styles.
function renderDocument(content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Alongside</title>
</head>
<body style="margin:0;padding:32px 16px;background:#FAF7F2;color:#2E2A27;font:16px/1.5 system-ui,sans-serif">
<div role="main" style="max-width:360px;margin:0 auto;padding:32px 24px;border-radius:20px;background:#FFFFFF;text-align:center">
<h1 style="margin:0 0 16px;font-size:22px">Sign in to Alongside</h1>
${content}
</div>
</body>
</html>`;
}

function renderButton(url: string): string {
  return `<p style="margin:24px 0"><a href="${url}" style="display:block;padding:14px;border-radius:16px;background:#C4453F;color:#FFFFFF;font-weight:600;text-decoration:none">Open Alongside</a></p>`;
}

function renderFootnote(text: string): string {
  return `<p style="margin:0;color:#6B645E;font-size:14px">${text}</p>`;
}

export function renderSignInEmail(to: string, code: string, linkUrl: string): Email {
  return {
    to,
    subject: `${code} is your Alongside sign-in code`,
    text: [
      `Your Alongside sign-in code is ${code}. ${EXPIRY_NOTICE}`,
      `Or open this link on your phone:\n${linkUrl}`,
      IGNORE_NOTICE,
    ].join('\n\n'),
    html: renderDocument(`<p>Enter this code in the app, or tap the button on your phone.</p>
<p style="margin:0;font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
${renderButton(linkUrl)}
${renderFootnote(`${EXPIRY_NOTICE} ${IGNORE_NOTICE}`)}`),
  };
}

export function renderSignInSms(phoneNumber: string, code: string): Sms {
  return { phoneNumber, text: `Your Alongside sign-in code is ${code}. ${EXPIRY_NOTICE}` };
}

/** `linkToken` must match `linkTokenSchema`, which admits no markup. */
export function renderLinkPage(linkToken: string): string {
  return renderDocument(`<p>Tap the button on the phone that has Alongside.</p>
${renderButton(`alongside://sign-in?token=${linkToken}`)}
${renderFootnote('On another device? Enter the 6-digit code from the email in the app instead.')}`);
}
