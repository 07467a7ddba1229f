import { createHash } from 'node:crypto';

export interface Random {
  /** From `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number;
  isChosen(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** An independent sequence, so that concurrent users do not change each other's values. */
  fork(name: string): Random;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;
  const getFraction = (): number =>
    createHash('sha256').update(`${seed}#${++drawCount}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    isChosen: (probability) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    fork: (name) => createRandom(`${seed}/${name}`),
  };
}
