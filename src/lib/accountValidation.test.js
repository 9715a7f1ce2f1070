import { parseInviteToken } from './accountValidation';

const TOKEN = '0123456789abcdef0123456789abcdef';

describe('parseInviteToken', () => {
  it.each([
    ` ${TOKEN}\n`,
    `https://sunporch.example.com/join/${TOKEN}`,
    `sunporch://join/${TOKEN}`,
    `Open this link: https://sunporch.example.com/join/${TOKEN}. Thanks!`,
    `https://scanner.example.com/?url=https%3A%2F%2Fexample.com%2Fjoin%2F${TOKEN}&data=1`,
  ])('extracts the token from %j', (text) => {
    expect(parseInviteToken(text)).toBe(TOKEN);
  });

  it.each(['', 'Mesa Solar', `https://sunporch.example.com/join/${TOKEN.slice(1)}`])(
    'returns null for %j',
    (text) => {
      expect(parseInviteToken(text)).toBeNull();
    },
  );
});
