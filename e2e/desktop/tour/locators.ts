import type { Locator, Page } from 'playwright-core';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const row = (page: Page, title: string) => button(page, new RegExp(`^${title}, `));

export const note = (page: Page) => page.getByRole('textbox', { name: 'Note', exact: true });

/** The list's section headings and meeting titles, from the top down. */
export const listed = (page: Page): Promise<string[]> =>
  page
    .getByRole('heading', { name: /^(Needs notes|Today|Upcoming|Earlier|Results)$/ })
    .or(button(page, /^.+, .+ – \d/))
    .evaluateAll((elements) =>
      elements
        .map((element) => ({ element, top: element.getBoundingClientRect().top }))
        .filter(({ top }) => top > -100_000)
        .sort((a, b) => a.top - b.top)
        .map(({ element }) => (element.ariaLabel ?? element.textContent).split(', ')[0]),
    );
