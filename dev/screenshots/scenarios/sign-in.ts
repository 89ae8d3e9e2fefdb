import type { Scenario } from '../scenario';

export const newAccount: Scenario = async ({
  t,
  page,
  server,
  openApp,
  pressControl,
  captureScreen,
}) => {
  const email = 'new@sumbi.test';
  await openApp({ name: 'SignIn' });
  await captureScreen('sign-in-email');
  await page
    .getByRole('textbox', { name: t('signIn.email.label') })
    .fill(email);
  await pressControl(t('signIn.email.submit'));
  await captureScreen('sign-in-code');
  await page
    .getByLabel(t('signIn.code.label'))
    .fill(server.mailer.getLastCode(email)!);
  await captureScreen('sign-in-display-name');
};
