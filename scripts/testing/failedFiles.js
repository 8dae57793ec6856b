/**
 * A reporter for Node's test runner that gives the file of each failed test, one to a line.
 * @param {AsyncIterable<import('node:test/reporters').TestEvent>} events
 */
export default async function* failedFiles(events) {
  for await (const { type, data } of events) if (type === 'test:fail' && data.nesting === 0) yield `${data.file}\n`;
}
