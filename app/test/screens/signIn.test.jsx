import { screen, waitFor } from '@testing-library/react-native';
import { createSignInApi } from '../../src/lib/endpoints';
import {
  askForCode,
  goOffline,
  goOnline,
  launch,
  newNumber,
  phone,
  press,
  relay,
  restart,
  server,
  type,
  untilGone,
} from './support/app';

const notThe = (code) => (code === '000000' ? '111111' : '000000');

async function tryCode(code) {
  await type('code-input', code);
  await press('verify-code');
  await waitFor(() => expect(screen.getByTestId('verify-code')).not.toBeBusy());
}

const { now } = Date;
afterEach(() => {
  Date.now = now;
});

describe('the language', () => {
  test('acceptance 1: a fresh install on a phone set to Marathi welcomes in Marathi', async () => {
    phone.languageCode = 'mr';
    await launch();

    expect(screen.getByText('तुमचा मोबाइल नंबर')).toBeVisible();
    expect(screen.getByTestId('send-code')).toHaveTextContent('कोड पाठवा');
    expect(screen.getByTestId('language-mr')).toBeChecked();
  });

  test('is English on a phone set to none of the six', async () => {
    phone.languageCode = 'bn';
    await launch();

    expect(screen.getByTestId('send-code')).toHaveTextContent('Send code');
  });

  test('switches at once, keeps what was typed, and outlasts a restart', async () => {
    await launch();
    await type('phone-input', '98765');
    await press('language-ta');
    await screen.findByText('உங்கள் மொபைல் எண்');
    expect(screen.getByTestId('phone-input')).toHaveDisplayValue('98765');

    await restart();
    expect(screen.getByText('உங்கள் மொபைல் எண்')).toBeVisible();
  });
});

describe('the number', () => {
  test('is grouped as it is typed, and a short one is named as such', async () => {
    await launch();
    await type('phone-input', '987654321');
    await press('send-code');

    expect(await screen.findByText('A mobile number has 10 digits')).toBeVisible();
    expect(screen.getByTestId('phone-input')).toHaveDisplayValue('98765 4321');
  });

  test.each([
    ['+91 91234-56780', '+91 91234 56780'],
    ['९१२३४५६७८१', '+91 91234 56781'],
  ])('may be typed as %s', async (typed, shown) => {
    await launch();
    await askForCode(typed);

    expect(screen.getByText(`Code sent to ${shown}`)).toBeVisible();
  });

  test('asked for twice in a row goes back to the code that is on its way', async () => {
    await launch();
    const code = await askForCode(newNumber());
    await press('change-number');
    await press('send-code');
    await type('code-input', code);
    await press('verify-code');

    expect(await screen.findByText('Set up your shop')).toBeVisible();
  });

  test('that has just had a code is told how long to wait', async () => {
    const number = newNumber();
    await launch();
    await askForCode(number);
    await restart();
    await type('phone-input', number);
    await press('send-code');

    expect(await screen.findByText(/Try again in 1 min/)).toBeVisible();
  });
});

describe('the code', () => {
  test('may be right after two wrong tries, and a short one costs no try', async () => {
    await launch();
    const code = await askForCode(newNumber());
    await tryCode('123');
    expect(screen.getByText('Enter the 6 digits from the SMS')).toBeVisible();
    await tryCode(notThe(code));
    await tryCode(notThe(code));
    expect(screen.getByText('Code incorrect')).toBeVisible();
    expect(screen.queryByText(/Ask for a new code/)).toBeNull();

    await type('code-input', code);
    await press('verify-code');
    expect(await screen.findByText('Set up your shop')).toBeVisible();
  });

  test('is used up by three wrong tries', async () => {
    await launch();
    const code = await askForCode(newNumber());
    for (let tries = 0; tries < 3; tries += 1) await tryCode(notThe(code));
    expect(screen.getByText('Code incorrect')).toBeVisible();
    expect(screen.getByText(/Ask for a new code/)).toBeVisible();
    await tryCode(code);
    expect(screen.getByText(/Ask for a new code/)).toBeVisible();
  });

  test('that no longer works is replaced, once the wait is over', async () => {
    const number = newNumber();
    await launch();
    const code = await askForCode(number);
    // Using it elsewhere spends it, and lifts the server's own half minute between codes.
    await createSignInApi({ baseUrl: server.url }).verifyCode(number, code);
    await tryCode(code);
    expect(screen.getByText(/Ask for a new code/)).toBeVisible();

    expect(screen.queryByTestId('resend-code')).not.toBeOnTheScreen();
    Date.now = () => now() + 30_000;
    await press('resend-code');
    await untilGone(/Ask for a new code/);
    expect(screen.getByTestId('resend-wait')).toHaveTextContent(/New code in \d+ s/);
    await type('code-input', await server.codeFor(number));
    await press('verify-code');
    expect(await screen.findByText('Set up your shop')).toBeVisible();
  });
});

describe('a server that', () => {
  test('cannot be reached gets a retry message, and the retry works', async () => {
    await launch();
    await goOffline();
    await type('phone-input', newNumber());
    await press('send-code');
    await screen.findByText('Could not reach the server. Check your internet and try again.');

    await goOnline();
    await press('send-code');
    expect(await screen.findByTestId('code-input')).toBeVisible();
  });

  test('never answers is given up on', async () => {
    await launch();
    const code = await askForCode(newNumber());
    relay.fault = () => 'hang';
    await tryCode(code);

    expect(screen.getByText('The server is taking too long. Try again.')).toBeVisible();
    expect(screen.getByTestId('code-input')).toHaveDisplayValue(code);
  });

  test('is really a Wi-Fi sign-in page signs nobody in', async () => {
    await launch();
    const code = await askForCode(newNumber());
    relay.fault = () => ({ status: 200 });
    await tryCode(code);

    expect(screen.getByText(/The server has a problem/)).toBeVisible();
    expect(phone.secrets.size).toBe(0);
  });
});
