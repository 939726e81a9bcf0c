import { PASSWORD, uniqueEmail } from '@coursemate/server/testing';
import { expect, test } from './support/fixtures.ts';

const NEW_PASSWORD = 'suya after night class';

test('sign-up needs the terms, an age of 16, and a guardian below 18', async ({ phone }) => {
  await phone.open('sign-up');
  const terms = phone.role('checkbox', 'I accept the terms and rules');
  await expect(terms).not.toBeChecked();
  await phone.field('Email').fill(uniqueEmail());
  await phone.field('Password').fill('password123');
  await phone.tap('Create account');
  await expect(phone.role('alert')).toHaveText([/Choose your age/, /Accept the terms/]);

  await phone.role('radio', 'Under 16').click();
  await expect(phone.text('when you turn 16')).toBeVisible();
  await expect(phone.button('Create account')).toBeDisabled();

  await phone.role('radio', '16 or 17').click();
  await terms.press('Space');
  await phone.tap('Create account');
  await expect(phone.role('alert')).toHaveText([/a parent or guardian must agree/]);

  await phone.tick('My parent or guardian agrees');
  await phone.tap('Create account');
  await expect(phone.field('Password')).toHaveAccessibleDescription(/too easy to guess/);
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Create account');
  await expect(phone.heading('What is your name?')).toBeVisible();
});

test('sign-in offers a retry when the server cannot be reached', async ({ phone, campus }) => {
  const student = await campus.student();
  await phone.open();
  await phone.page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await phone.enterCredentials(student);
  await expect(phone.role('alert')).toContainText('could not reach the server');
  await phone.tap('Try again');
  await expect(phone.tab('Feed')).toBeVisible();
});

test('the mailed link resets a password, once', async ({ phone, campus, server }) => {
  const student = await campus.student();
  await phone.open();
  await phone.tap('Forgot your password?');
  await phone.field('Email').fill(student.email);
  await phone.tap('Send link');
  await expect(phone.text('Check your email')).toBeVisible();

  const { link } = await server.mailbox.nextResetLink(student.email);
  await phone.page.goto(link);
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.tap('Save password');
  await phone.enterCredentials(student);
  await expect(phone.role('alert')).toContainText('do not match');
  expect(phone.page.url()).not.toContain('token');
  await phone.enterCredentials({ ...student, password: NEW_PASSWORD });
  await expect(phone.tab('Feed')).toBeVisible();

  await phone.page.goto(link);
  await phone.field('New password').fill('yet another phrase');
  await phone.tap('Save password');
  await expect(phone.text('This link no longer works')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.tab('Feed')).toBeVisible();
});

test('a reset link works while signed in, and ends that sign-in', async ({
  phone,
  campus,
  server,
}) => {
  const student = await campus.student();
  await phone.signIn(student);
  await campus.api.requestPasswordReset({ body: { email: student.email } });
  await phone.page.goto((await server.mailbox.nextResetLink(student.email)).link);
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.tap('Save password');
  await expect(phone.text('You were signed out')).toBeVisible();
});

test('Settings changes the password and the sign-in address, and warns of a draft at sign-out', async ({
  phone,
  campus,
  server,
}) => {
  await phone.signIn(await campus.student(), 'settings');
  await phone.tap('Change password');
  await phone.field('Current password').fill('not my password');
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.tap('Save password');
  await expect(phone.field('Current password')).toHaveAccessibleDescription(
    /not your current password/,
  );
  await phone.field('Current password').fill(PASSWORD);
  await phone.tap('Save password');

  const email = uniqueEmail('example.com');
  await phone.tap(/^Sign-in address/);
  await phone.field('New address').fill(email);
  await phone.field('Your password').fill(NEW_PASSWORD);
  await phone.tap('Send code');
  await phone.field('6-digit code').fill(await server.mailbox.nextCode(email));
  await phone.tap('Confirm');
  await expect(phone.button(/^Sign-in address/)).toContainText(email);

  await phone.tap('Back');
  await phone.tab('Create').click();
  await phone.field('Your post').fill('Half a thought');
  await phone.tap('Close');
  await phone.tab('Profile').click();
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Delete them and sign out');

  await phone.enterCredentials({ email, password: NEW_PASSWORD });
  await phone.tab('Create').click();
  await expect(phone.field('Your post')).toHaveValue('');
});
