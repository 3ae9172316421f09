import { describe, expect, test } from 'vitest';
import { takeCode } from '../support/codes';
import { startFileServer } from '../support/file-server';
import { PASSWORD } from '../support/test-server';

const server = await startFileServer();
const serverWithoutSms = await startFileServer({ sms: undefined });

let phoneNumberCount = 0;
const createPhoneNumber = () => `+447700900${100 + (phoneNumberCount += 1)}`;

const requestCode = (email, channel = 'email') =>
  server.request('POST', '/auth/code', { email, channel });
const confirmCode = (email, code) => server.request('POST', '/auth/code/confirm', { email, code });
const requestPhoneCode = (user, phoneNumber, password = PASSWORD) =>
  user.request('POST', '/account/phone', { phoneNumber, password });

async function createUserWithPhone() {
  const user = await server.createUser();
  const phoneNumber = createPhoneNumber();
  await requestPhoneCode(user, phoneNumber);
  const code = await takeCode(server, phoneNumber);
  await user.request('POST', '/account/phone/confirm', { phoneNumber, code });
  return { ...user, phoneNumber };
}

describe('sign-in by emailed code', () => {
  test('revokes the password and sessions of whoever registered the email first', async () => {
    const firstRegistrant = await server.createUser();
    const { email } = firstRegistrant;
    await server.request('POST', '/auth/sign-up', {
      email,
      password: 'the owner tries',
      displayName: 'Owner',
    });
    await requestCode(email);

    await confirmCode(email, await takeCode(server, email));

    expect((await firstRegistrant.request('GET', '/profile')).status).toBe(401);
    expect(
      (await server.request('POST', '/auth/sign-in', { email, password: PASSWORD })).status,
    ).toBe(401);
  });

  test('keeps the other sessions of an uncontested account', async () => {
    const user = await server.createUser();
    await requestCode(user.email);

    await confirmCode(user.email, await takeCode(server, user.email));

    expect((await user.request('GET', '/profile')).status).toBe(200);
  });

  test('opens a session for the account', async () => {
    const { id, email } = await server.createUser();
    await requestCode(email);

    const { body } = await confirmCode(email, await takeCode(server, email));

    expect((await server.request('GET', '/profile', undefined, body.token)).body.id).toBe(id);
  });

  test('a code works once', async () => {
    const { email } = await server.createUser();
    await requestCode(email);
    const code = await takeCode(server, email);
    await confirmCode(email, code);

    expect((await confirmCode(email, code)).body.code).toBe('invalid_code');
  });

  test('a reset code is refused', async () => {
    const { email } = await server.createUser();
    await server.request('POST', '/auth/reset', { email });

    expect((await confirmCode(email, await takeCode(server, email))).body.code).toBe(
      'invalid_code',
    );
  });

  test('the response is the same for a registered and an unknown email', async () => {
    const { email } = await server.createUser();

    expect(await requestCode(email)).toEqual(await requestCode('unknown@example.com'));
  });

  test('the sixth request in an hour is rate limited', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode('limited@example.com');

    expect((await requestCode('limited@example.com')).status).toBe(429);
  });
});

describe('sign-in by SMS', () => {
  test('sends the code to the confirmed number', async () => {
    const { id, email, phoneNumber } = await createUserWithPhone();
    await requestCode(email, 'sms');

    const { body } = await confirmCode(email, await takeCode(server, phoneNumber));

    expect(body.profile).toMatchObject({ id, phoneNumber });
  });

  test('a number is not stored before its code is entered', async () => {
    const user = await server.createUser();
    await requestPhoneCode(user, createPhoneNumber());

    expect((await user.request('GET', '/profile')).body.phoneNumber).toBeNull();
  });

  test('a code confirms only the number that it was sent to', async () => {
    const user = await server.createUser();
    const phoneNumber = createPhoneNumber();
    await requestPhoneCode(user, phoneNumber);

    const { body } = await user.request('POST', '/account/phone/confirm', {
      phoneNumber: createPhoneNumber(),
      code: await takeCode(server, phoneNumber),
    });

    expect(body.code).toBe('invalid_code');
  });

  test('adding a number needs the password', async () => {
    const { body } = await requestPhoneCode(
      await server.createUser(),
      createPhoneNumber(),
      'wrong',
    );

    expect(body.code).toBe('wrong_password');
  });

  test.each(['+44 7700 900-999', '0044 (0)7700 900999', '\u202a+44\u00a07700\u2011900999\u202c'])(
    'normalises %j to E.164',
    async (typedNumber) => {
      await requestPhoneCode(await server.createUser(), typedNumber);

      expect(await takeCode(server, '+447700900999')).toHaveLength(8);
    },
  );

  test('a number without a country code is refused with the cause', async () => {
    const { body } = await requestPhoneCode(await server.createUser(), '07700 900123');

    expect(body.message).toContain('country code');
  });

  test('removing the number revokes the code that was sent to it', async () => {
    const user = await createUserWithPhone();
    await requestCode(user.email, 'sms');
    const code = await takeCode(server, user.phoneNumber);

    await user.request('DELETE', '/account/phone');

    expect((await confirmCode(user.email, code)).body.code).toBe('invalid_code');
  });

  test('a password reset removes the number', async () => {
    const { email } = await createUserWithPhone();
    await server.request('POST', '/auth/reset', { email });
    const code = await takeCode(server, email);

    const { body } = await server.request('POST', '/auth/reset/confirm', {
      email,
      code,
      password: 'a new password',
    });

    expect(body.profile.phoneNumber).toBeNull();
  });
});

describe('a server without an Sms', () => {
  test('lists email as the only channel', async () => {
    expect((await serverWithoutSms.request('GET', '/auth/code/channels')).body).toEqual({
      channels: ['email'],
    });
  });

  test('refuses a sign-in code by SMS', async () => {
    const { body } = await serverWithoutSms.request('POST', '/auth/code', {
      email: 'a@example.com',
      channel: 'sms',
    });

    expect(body.code).toBe('sms_unavailable');
  });

  test('refuses to add a number', async () => {
    const { body } = await requestPhoneCode(
      await serverWithoutSms.createUser(),
      createPhoneNumber(),
    );

    expect(body.code).toBe('sms_unavailable');
  });
});
