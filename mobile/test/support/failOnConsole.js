import { format } from 'node:util';

const messages = [];

for (const level of ['error', 'warn'])
  jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args)));

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`The test wrote to console.error or console.warn:\n\n${output}`);
});
