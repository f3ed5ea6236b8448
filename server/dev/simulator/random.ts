import { hash } from 'node:crypto';

/** A pseudorandom sequence that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** An integer from `min` up to, but not including, `max`. */
  drawInteger(min: number, max: number): number {
    const digest = hash('sha1', `${this.seed}:${this.drawCount++}`, 'buffer');
    return min + (digest.readUInt32BE() % (max - min));
  }

  drawElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.drawInteger(0, elements.length)];
    if (element === undefined) throw new RangeError('`elements` is empty');
    return element;
  }
}
