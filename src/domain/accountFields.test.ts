import {
  displayNameSchema,
  emailSchema,
  extractVerificationCode,
  newPasswordSchema,
} from './accountFields';

it('trims and lower-cases an email address', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('ana@example.com');
});

it('accepts an email address with an accented domain', () => {
  expect(emailSchema.parse('post@bücher.example')).toBe('post@bücher.example');
});

it('names the length limits for a short password', () => {
  expect(newPasswordSchema.safeParse('short').error.issues[0].message).toBe(
    'Use 8 to 128 characters',
  );
});

it('does not count surrounding spaces towards a display name', () => {
  expect(displayNameSchema.safeParse(' A ').success).toBe(false);
});

it.each(['123 456', ' 123-456\n', '１２３４５６'])('reads the code in %j', (text) => {
  expect(extractVerificationCode(text)).toBe('123456');
});
