import { AUTH_LIMITS } from '@tankwatt/contract';

import type { Mail } from '../../mailer';
import type { ChallengePurpose } from './repository';

const CLOSING_TEXT = "If you didn't ask for this, you can ignore this email.";

const CODE_INSTRUCTIONS = {
  signUp: 'Enter this code in Tankwatt to create your account:',
  reset: 'Enter this code in Tankwatt to choose a new password:',
};

const NOTICES = {
  signUp: {
    subject: 'You already have a Tankwatt account',
    text: "This address already has a Tankwatt account, so you don't need a code. Sign in instead, or reset your password from the sign-in screen.",
  },
  reset: {
    subject: 'No Tankwatt account uses this address',
    text: 'We were asked to reset a Tankwatt password, but no account uses this address. Try another address, or create an account in the app.',
  },
};

export function buildCodeMail(to: string, purpose: ChallengePurpose, code: string): Mail {
  const paragraphs = [
    CODE_INSTRUCTIONS[purpose],
    code,
    `It works for ${AUTH_LIMITS.codeLifetimeMinutes} minutes. Don't share it with anyone.`,
    CLOSING_TEXT,
  ];
  return { to, subject: `${code} is your Tankwatt code`, text: paragraphs.join('\n\n') };
}

/** Tells the owner of the address why no code was issued. */
export function buildNoticeMail(to: string, purpose: ChallengePurpose): Mail {
  const { subject, text } = NOTICES[purpose];
  return { to, subject, text: `${text}\n\n${CLOSING_TEXT}` };
}
