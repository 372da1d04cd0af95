import chunk from 'lodash/chunk';
import unescape from 'lodash/unescape';
import { parse } from 'papaparse';

interface DxfEntity {
  type: string;
  layer: string | undefined;
  text: string | undefined;
  xs: number[];
  ys: number[];
}

export function splitPages(html: string): string[] {
  return html.split(/<section class="page[^>]*>/).slice(1);
}

export function extractText(html: string): string {
  return unescape(html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ')).trim();
}

/** Returns the cell texts of every body row of every table in `html`. */
export function readTableRows(html: string): string[][] {
  return (html.match(/<tr>\s*<td.*?<\/tr>/gs) ?? []).map((row) =>
    (row.match(/<td.*?<\/td>/gs) ?? []).map(extractText),
  );
}

export function readCsv(csv: string): string[][] {
  return parse<string[]>(csv).data;
}

/** A DXF file is a sequence of two-line groups, a code and its value. Code 0 starts an entity. */
export function readDxfEntities(dxf: string): DxfEntity[] {
  const entities: string[][][] = [];
  for (const group of chunk(dxf.split('\n'), 2)) {
    if (group[0] === '0') {
      entities.push([]);
    }
    entities.at(-1)?.push(group);
  }
  return entities.map((groups) => {
    const listValues = (code: string) =>
      groups.filter((group) => group[0] === code).map((group) => group[1] ?? '');
    return {
      type: listValues('0').join(),
      layer: listValues('8')[0],
      text: listValues('1')[0],
      xs: listValues('10').map(Number),
      ys: listValues('20').map(Number),
    };
  });
}
