import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const SENSITIVE_KEYS = [
  'authorization',
  'token',
  'email',
  'phoneNumber',
  'lat',
  'lng',
  'latitude',
  'longitude',
];

// PostgreSQL errors quote row values in `detail` and `where`, and pool errors carry the client
// with its connection settings. HTTP client errors carry the request and its credentials.
const SENSITIVE_ERROR_KEYS = ['detail', 'where', 'client', 'config', 'response'];

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const redact = [
    ...SENSITIVE_KEYS.flatMap((key) => [key, `*.${key}`]),
    ...SENSITIVE_ERROR_KEYS.map((key) => `err.${key}`),
  ];
  return pino({ level, redact }, destination);
}
