/** Lines must hold no pseudonym, address, code, token or practice text. */
export interface Log {
  info(line: string): void;
  error(line: string, cause?: unknown): void;
}

/** An error's message can quote user data, so only its kind and its stack frames are told. */
function describeCause(cause: unknown): string {
  const { name = 'Error', code = '', message = '', stack = '' } = Object(cause);
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return [`${name} ${code}`.trim(), ...frames].join('\n');
}

export function createLog(write: (line: string) => void): Log {
  return {
    info: write,
    error: (line, cause) => write(cause === undefined ? line : `${line}: ${describeCause(cause)}`),
  };
}

export const terminalLog = createLog(line => process.stdout.write(`${line}\n`));
