import escape from 'lodash/escape';
import round from 'lodash/round';

/** HTML or SVG source in which all text has been escaped. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

const COORDINATE_DECIMALS = 2;

function serializeContent(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  if (typeof content === 'string') {
    return escape(content);
  }
  if (typeof content === 'number') {
    return String(round(content, COORDINATE_DECIMALS));
  }
  return content ? content.source : '';
}

/** A template tag that escapes every interpolated string. As in JSX, arrays are joined and false is omitted. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeContent(contents[index])).join('') };
}
