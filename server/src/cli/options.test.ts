import { serviceUrlSchema } from './options';

it.each(['https://tickets.example.org', 'http://127.0.0.1:8000'])(
  'accepts the address %p',
  (url) => {
    expect(serviceUrlSchema.safeParse(url).success).toBe(true);
  },
);

it.each(['http://tickets.example.org', 'tickets.example.org'])('refuses the address %p', (url) => {
  expect(serviceUrlSchema.safeParse(url).error?.issues[0]?.message).toContain('https://');
});
