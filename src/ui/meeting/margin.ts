/** Where the page's red line runs. To-do boxes stand left of it. */
export const MARGIN = 48;
