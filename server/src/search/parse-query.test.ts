import { parseQuery } from './parse-query';

it.each(['R1-S00007', 'r1-s7', 'R1 S 7', '#R1S00007'])('reads "%s" as a reversal', (query) => {
  expect(parseQuery(query).reversalNumber).toBe('R1-S00007');
});
