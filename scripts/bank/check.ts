// Usage: npm run bank:check [-- <unit id>]. With a unit id, only what concerns that unit is listed.
import { mixFaults } from './mix-rules';
import { overlaps } from './overlap-rules';
import { questionFaults } from './question-rules';
import { type Failure, readBank } from './read-bank';

const unitId = process.argv[2];
const { eras, questions, fileOf, readingExceptions, failures: unreadable } = readBank();

const failures: Failure[] = [
  ...unreadable,
  ...[
    ...questions.flatMap((question) => questionFaults(question).map((cause) => ({ question, cause }))),
    ...overlaps(questions, readingExceptions),
  ].map(({ question, cause }) => ({ file: fileOf.get(question) ?? '', id: question.id, cause })),
  ...(unitId ? [] : mixFaults(questions, eras).map((cause) => ({ file: 'content/questions', id: '-', cause }))),
].filter(({ id, cause }) => !unitId || id.startsWith(unitId) || cause.includes(unitId));

for (const { file, id, cause } of failures) console.error(`${file}: ${id}: ${cause}`);
console.info(`${questions.length} questions checked, ${failures.length} failures${unitId ? ` in ${unitId}` : ''}`);
process.exitCode = failures.length > 0 ? 1 : 0;
