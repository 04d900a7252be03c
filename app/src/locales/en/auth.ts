import type { auth as fr } from '../fr/auth';

export const auth: typeof fr = {
  email: 'Email',
  password: 'Password',
  passwordHint: '{{length}} characters or more.',
  welcome: {
    tagline: 'Always a thread between you and your child.',
    start: 'Get started',
    promise: 'Data hosted in Canada, never sold',
  },
  signIn: {
    title: 'Sign in',
    intro: 'Sign in to see your family.',
    submit: 'Sign in',
    forgot: 'Forgot your password?',
    newcomer: 'New to Mitaine?',
  },
  signUp: {
    title: 'Create an account',
    intro: 'First your own account, then your child’s watch.',
    name: 'Your first name',
    nameHint: 'Your family will see it.',
    submit: 'Create my account',
  },
  reset: {
    title: 'Reset your password',
    intro: 'We will email you a code to choose a new one.',
    send: 'Send the code',
    codeTitle: 'Check your email',
    codeIntro:
      'If {{email}} has an account, your {{digits}}-digit code is on its way.',
    code: 'Code',
    codeHint:
      'It works for {{minutes}}\u00A0minutes. Check your junk folder too.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    passwordTitle: 'Choose a password',
    passwordIntro: 'Your other phones will be signed out.',
    password: 'New password',
    submit: 'Change the password',
    done: 'Your password has been changed. Use it to sign in.',
  },
};
