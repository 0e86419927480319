/** An error's kind and stack frames without its text, which can quote a barcode or the ERP. */
export function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error('NonError');
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(thrown.name), { stack: [thrown.name, ...frames].join('\n') });
}
