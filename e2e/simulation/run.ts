import { simulate } from './simulate';

// npm run simulate -- [first seed] [count]
const [first = 1, count = 200] = process.argv.slice(2).map(Number);
let failed = 0;
for (let seed = first; seed < first + count; seed++) {
  await simulate(seed).catch((error) => (failed++, console.error(error.message.slice(0, 3000))));
}
console.log(`${count - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
