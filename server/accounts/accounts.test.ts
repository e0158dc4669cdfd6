import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, test } from 'node:test';
import { signedInSchema } from '../../src/core/contract';
import { PASSWORD, startApi, until } from '../../tests/support/apiServer';

let api;
before(async () => (api = await startApi()));
after(() => api.stop());

const isSignedIn = async (client) =>
    (await client.send('GET', `/exports/${crypto.randomUUID()}`)).status !== 401;

function mailsTo(email) {
    const folder = join(api.dataDir, 'mail');
    return (existsSync(folder) ? readdirSync(folder) : [])
        .map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')))
        .filter((mail) => mail.to === email);
}

async function resetLink(email) {
    assert.equal((await api.send('POST', '/auth/reset', { email })).status, 204);
    const { text } = await until(() => mailsTo(email)[0]);
    return new URL(/http\S+/.exec(text)[0]);
}

test("case and spaces in an email don't matter, nor how an accent is spelled", async () => {
    const created = await api.send('POST', '/auth/signup', {
        email: ' Ada@Example.com ',
        password: 'caf\u00e9 au lait',
    });
    assert.equal(created.status, 201);
    const { user } = signedInSchema.parse(created.body);
    assert.deepEqual(
        [user.email, user.plan, user.planExpiresAt],
        ['ada@example.com', 'free', null],
    );

    const again = { email: 'ADA@example.com', password: 'cafe\u0301 au lait' };
    assert.deepEqual((await api.send('POST', '/auth/login', again)).body.user, user);
    assert.equal((await api.send('POST', '/auth/signup', again)).body.code, 'email-taken');
});

test('a wrong password and an unknown email get the same answer', async () => {
    const { credentials } = await api.signUp();
    for (const typo of [{ password: 'wrong' }, { email: 'nobody@example.com' }]) {
        const { status, body } = await api.send('POST', '/auth/login', { ...credentials, ...typo });
        assert.deepEqual([status, body.message], [401, 'Wrong email or password']);
    }
});

test('bad input is refused with its cause', async () => {
    for (const [body, message] of [
        [{ email: 'ada', password: PASSWORD }, 'Enter a valid email'],
        [{ email: 'a\u0000@example.com', password: PASSWORD }, 'Enter a valid email'],
        [{ email: 'bo@example.com', password: 'short' }, 'Use at least 8 characters'],
        [{ email: 'bo@example.com' }, 'Enter your password'],
    ]) {
        const answer = await api.send('POST', '/auth/signup', body);
        assert.deepEqual([answer.status, answer.body], [400, { code: 'invalid', message }]);
    }
    const broken = await api.send('POST', '/auth/signup', '{', {
        'Content-Type': 'application/json',
    });
    assert.deepEqual([broken.status, broken.body.code], [400, 'invalid']);
});

test('the database holds neither passwords nor tokens', async () => {
    const { accessToken, user } = await api.signUp();
    const rows = await api.sql(
        'SELECT * FROM users JOIN tokens ON user_id = id WHERE id = $1',
        user.id,
    );
    assert.match(rows[0].password_hash, /^scrypt\$/);
    for (const secret of [accessToken, PASSWORD]) assert.ok(!JSON.stringify(rows).includes(secret));
});

test('signing out ends only that token, and use keeps a token alive', async () => {
    const phone = await api.signUp();
    const laptop = api.as(
        (await api.send('POST', '/auth/login', phone.credentials)).body.accessToken,
    );
    await phone.send('POST', '/auth/logout');
    const age = () =>
        api.sql(
            `UPDATE tokens SET expires_at = expires_at - interval '60 days' WHERE user_id = $1`,
            phone.user.id,
        );
    assert.equal(await isSignedIn(phone), false);
    for (let month = 0; month < 2; month++) {
        await age();
        assert.equal(await isSignedIn(laptop), true);
    }
    await age();
    await age();
    assert.equal(await isSignedIn(laptop), false);
});

test('a reset link works once, changes the password and signs other devices out', async (t) => {
    api.set(t, { PUBLIC_URL: 'https://guides.example.com' });
    const author = await api.signUp();
    assert.equal(
        (await api.send('POST', '/auth/reset', { email: 'nobody@example.com' })).status,
        204,
    );
    const link = await resetLink(author.user.email);
    assert.equal(link.origin + link.pathname, 'https://guides.example.com/reset-password');
    assert.deepEqual(mailsTo('nobody@example.com'), []);

    const reset = { token: link.searchParams.get('token'), password: 'a new password' };
    assert.equal(await isSignedIn(api.as(reset.token)), false);
    const { body } = await api.send('POST', '/auth/reset/finish', reset);
    assert.equal(await isSignedIn(api.as(body.accessToken)), true);
    assert.equal(await isSignedIn(author), false);
    assert.equal((await api.send('POST', '/auth/reset/finish', reset)).body.code, 'link-expired');
    assert.equal((await api.send('POST', '/auth/login', author.credentials)).status, 401);
    assert.equal(
        (await api.send('POST', '/auth/login', { ...author.credentials, password: reset.password }))
            .status,
        200,
    );
});

test('a reset link expires after an hour', async () => {
    const { user } = await api.signUp();
    const token = (await resetLink(user.email)).searchParams.get('token');
    await api.sql(
        `UPDATE tokens SET expires_at = expires_at - interval '1 hour' WHERE user_id = $1`,
        user.id,
    );
    assert.equal(
        (await api.send('POST', '/auth/reset/finish', { token, password: PASSWORD })).status,
        410,
    );
});

test('with SMTP set up, the link goes by mail and to no file', async (t) => {
    const heard = [];
    const mailServer = createServer(async (socket) => {
        socket.write('220 ready\r\n');
        let inMessage = false;
        for await (const line of createInterface(socket)) {
            heard.push(line);
            if (inMessage && line !== '.') continue;
            inMessage = line === 'DATA';
            socket.write(inMessage ? '354 go on\r\n' : '250 ok\r\n');
        }
    }).listen(0, '127.0.0.1');
    t.after(() => mailServer.close());
    await once(mailServer, 'listening');
    api.set(t, { SMTP_URL: `smtp://127.0.0.1:${mailServer.address().port}` });

    const { email } = (await api.signUp()).user;
    await api.send('POST', '/auth/reset', { email });
    await until(() => heard.includes('.'));
    assert.ok(heard.includes(`RCPT TO:<${email}>`));
    assert.match(heard.join(''), /reset-password\?token/);
    assert.deepEqual(mailsTo(email), []);
});

test('a wrong password deletes nothing and does not look like a dead token', async () => {
    const author = await api.signUp();
    const refused = await author.send('DELETE', '/account', {
        ...author.credentials,
        password: 'wrong',
    });
    assert.deepEqual([refused.status, refused.body.code], [403, 'wrong-credentials']);
    assert.equal(await isSignedIn(author), true);

    assert.equal((await author.send('DELETE', '/account', author.credentials)).status, 204);
    assert.equal(await isSignedIn(author), false);
    assert.equal((await api.send('POST', '/auth/signup', author.credentials)).status, 201);
});

test('attempts are limited for each address and for each email', async () => {
    await api.restart({ AUTH_ATTEMPTS_PER_MINUTE: '2', TRUST_PROXY: '127.0.0.1,::1' });
    const attempt = async (path, name, host) =>
        (
            await api.send(
                'POST',
                path,
                { email: `${name}@example.com`, password: 'x' },
                { 'X-Forwarded-For': `192.0.2.${host}` },
            )
        ).status;
    const statuses = [];
    for (const name of ['a', 'b', 'c']) statuses.push(await attempt('/auth/login', name, 1));
    for (const host of [2, 3, 4]) statuses.push(await attempt('/auth/reset', 'd', host));
    statuses.push(await attempt('/auth/login', 'e', 5));
    assert.deepEqual(statuses, [401, 401, 429, 204, 204, 429, 401]);
});
