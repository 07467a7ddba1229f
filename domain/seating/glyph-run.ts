/** Many short labels as one SVG text with a position per character, so that they cost one view. */
import { roundCoordinate } from './geometry';
import type { Point } from './seat-plan';

export interface GlyphRun {
  text: string;
  /** SVG length lists. */
  x: string;
  y: string;
  fontSize: number;
}

export interface CentredLabel extends Point {
  text: string;
}

// Approximate metrics of Inter SemiBold, in em.
const HALF_CAP_HEIGHT = 0.36;

function getAdvance(character: string): number {
  if ('Iil.-'.includes(character)) return 0.3;
  if (character === '1') return 0.44;
  return 'MWmw'.includes(character) ? 0.92 : 0.64;
}

export function createGlyphRun(labels: readonly CentredLabel[], fontSize: number): GlyphRun {
  const characters: string[] = [];
  const xValues: number[] = [];
  const yValues: number[] = [];
  for (const label of labels) {
    // SVG collapses white space and counts surrogate pairs differently per platform.
    const labelCharacters = label.text.replace(/[\s\uD800-\uDFFF]/g, '').split('');
    const width = labelCharacters.reduce((sum, character) => sum + getAdvance(character), 0);
    let x = label.x - (width * fontSize) / 2;
    for (const character of labelCharacters) {
      characters.push(character);
      xValues.push(roundCoordinate(x));
      yValues.push(roundCoordinate(label.y + HALF_CAP_HEIGHT * fontSize));
      x += getAdvance(character) * fontSize;
    }
  }
  return { text: characters.join(''), x: xValues.join(' '), y: yValues.join(' '), fontSize };
}
