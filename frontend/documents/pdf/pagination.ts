import sumBy from 'lodash/sumBy';

import { html, type Markup } from './markup';

/** Content that stays on one page. `heightPx` is an upper bound, or the minimum of content that stretches. */
export interface Block {
  markup: Markup;
  heightPx: number;
}

/** Blocks under a heading, which is repeated on each page that has some of them. */
export interface Section {
  headingHeightPx: number;
  blocks: Block[];
  renderPart: (content: Markup[], isContinued: boolean) => Markup;
}

export function createPlainSection(block: Block): Section {
  return { headingHeightPx: 0, blocks: [block], renderPart: (content) => html`${content}` };
}

function estimateSectionHeight({ headingHeightPx, blocks }: Section): number {
  return headingHeightPx + sumBy(blocks, 'heightPx');
}

/** Splits `items` into consecutive groups, each as long as `isWithinLimit` allows and never empty. */
export function packItems<Item>(items: Item[], isWithinLimit: (group: Item[]) => boolean): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isWithinLimit([...lastGroup, item])) {
      lastGroup.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

/** Returns the content of each page. A section without blocks is omitted. */
export function paginateSections(sections: Section[], pageHeightPx: number): Markup[][] {
  const entries = sections.flatMap((section) => section.blocks.map((block) => ({ section, block })));
  const listParts = (page: typeof entries): (Section & { isContinued: boolean })[] =>
    sections.flatMap((section) => {
      const blocks = page.filter((entry) => entry.section === section).map(({ block }) => block);
      return blocks.length > 0 ? { ...section, blocks, isContinued: blocks[0] !== section.blocks[0] } : [];
    });

  return packItems(entries, (page) => sumBy(listParts(page), estimateSectionHeight) <= pageHeightPx).map(
    (page) =>
      listParts(page).map(({ renderPart, blocks, isContinued }) =>
        renderPart(
          blocks.map(({ markup }) => markup),
          isContinued,
        ),
      ),
  );
}
