import { scrubEvent } from './scrubEvent';

function scrubErrorMessage(value: string) {
  return scrubEvent({ type: undefined, exception: { values: [{ value }] } }).exception?.values?.[0]
    ?.value;
}

it.each([
  ['{"lat":52.52001,"lng":-13.40495}', '{"lat":[coordinate],"lng":[coordinate]}'],
  ['Authorization: Bearer abc.def', 'Authorization: [token]'],
  [`alongside://sign-in?token=${'aB3_-'.repeat(9)}`, 'alongside://sign-in?token=[token]'],
  ['no account for Maya.Lin+walks@example.co.uk', 'no account for [email]'],
  ['GET /inbox?to=maya%40example.com', 'GET /inbox?to=[email]'],
  ['invalid +44 7700 900123', 'invalid [number]'],
  ['invalid (415) 555-0132', 'invalid [number]'],
])('scrubs %s', (message, expected) => {
  expect(scrubErrorMessage(message)).toBe(expected);
});

it('keeps a message without personal data', () => {
  expect(scrubErrorMessage('PUT /location returned 500')).toBe('PUT /location returned 500');
});

it('drops the fields that hold application data', () => {
  const event = scrubEvent({
    type: undefined,
    release: '1.0.0',
    user: { email: 'maya@example.com' },
    extra: { lat: 52.52 },
    request: { headers: { Authorization: 'Bearer abc' } },
    breadcrumbs: [{ message: '52.52, 13.40' }],
  });

  expect(event).toEqual({ release: '1.0.0' });
});
