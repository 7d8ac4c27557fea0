import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ConfigError } from './ConfigError.js';

/** Parses the variables of `schema`. An empty variable counts as unset. */
export function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in variables ? message : 'must be set'}`;
  });
  throw new ConfigError(lines.join('\n'));
}

/** Parses variables that are set together, and returns null if none of them is set. */
export function parseOptionalVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | null {
  const isAnySet = Object.keys(schema.shape).some((name) => environment[name]);
  return isAnySet ? parseVariables(schema, environment) : null;
}

/** Reads a file at start. The client libraries would report a bad one only at their first call. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content> {
  return z.string().transform((path, { addIssue }) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      // A parser's message may quote the secret.
      addIssue(`must be the path of a readable ${description}, received ${path}`);
      return z.NEVER;
    }
  });
}

function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const serviceAccountSchema = z
  .object({ project_id: z.string(), client_email: z.email(), private_key: z.string() })
  .transform((account) => ({
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: validatePrivateKey(account.private_key),
  }));

export const privateKeyFileSchema = createFileSchema('PEM private key', (content) =>
  validatePrivateKey(content.toString()),
);

export const certificateFileSchema = createFileSchema(
  'X.509 certificate',
  (content) => new X509Certificate(content).raw,
);

export const serviceAccountFileSchema = createFileSchema('service account key', (content) =>
  serviceAccountSchema.parse(JSON.parse(content.toString())),
);
